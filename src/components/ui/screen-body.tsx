import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

export interface ScreenBodyProps {
  /**
   * A scrolling body has the screen's margins and spaces its children. Pass false for a list or a
   * viewer, which then gets the whole area with no padding.
   */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** The indices of children that stay at the top once they are scrolled to. */
  stickyHeaderIndices?: number[];
  children?: ReactNode;
}

interface BodyInsets {
  paddingTop: number;
  paddingBottom: number;
  /** The height of the footer that stays above the keyboard. */
  footerHeight?: number;
}

/** Leaves room under the focused field for its error. */
const FIELD_CLEARANCE = 64;

export function ScreenBody({
  isScrollable = true,
  scrollRef,
  stickyHeaderIndices,
  children,
  paddingTop,
  paddingBottom,
  footerHeight = 0,
}: ScreenBodyProps & BodyInsets): ReactElement {
  if (!isScrollable) return <View style={styles.body}>{children}</View>;
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      stickyHeaderIndices={stickyHeaderIndices}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
