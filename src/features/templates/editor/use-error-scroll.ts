import { useRef, type RefCallback, type RefObject } from 'react';
import { get, type FieldErrors, type FieldPath } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TemplateFormValues } from '@/domain/template-validation';
import { spacing } from '@/theme';

type FieldName = FieldPath<TemplateFormValues>;

/** Returns the ref for a view that holds the fields `names`. It must be a child of the scroll view. */
export type RegisterAnchor = (...names: FieldName[]) => RefCallback<View>;

interface ErrorScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  registerAnchor: RegisterAnchor;
  /** `coveredHeight` is the height of what is pinned over the top of the scroll view. */
  scrollToFirstError: (
    errors: FieldErrors<TemplateFormValues>,
    coveredHeight: number,
  ) => Promise<void>;
}

function measureOffset(view: View): Promise<number> {
  return new Promise((resolve) => view.measure((_x, y) => resolve(y)));
}

/** Focusing the field would not do: a picker takes no focus, and the pinned drawing can cover it. */
export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const anchors = useRef(new Map<View, FieldName[]>());

  function registerAnchor(...names: FieldName[]): RefCallback<View> {
    return (view) => {
      if (view === null) return undefined;
      anchors.current.set(view, names);
      return () => void anchors.current.delete(view);
    };
  }

  async function scrollToFirstError(
    errors: FieldErrors<TemplateFormValues>,
    coveredHeight: number,
  ): Promise<void> {
    const offsets = await Promise.all(
      [...anchors.current]
        .filter(([, names]) => names.some((name) => get(errors, name)))
        .map(([view]) => measureOffset(view)),
    );
    scrollRef.current?.scrollTo({
      y: Math.max(Math.min(...offsets) - coveredHeight - spacing.sm, 0),
    });
  }

  return { scrollRef, registerAnchor, scrollToFirstError };
}
