import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import { confirmAction, useDialogStore } from '@/store/dialog';

import type { TaskOptions } from './task';

type TaskKind = 'plan' | 'create' | 'inspect' | 'restore';

export interface TaskState {
  kind: TaskKind;
  fraction: number;
  isCancelling: boolean;
}

export type RunTask = <Value>(
  kind: TaskKind,
  run: (options: TaskOptions) => Promise<Value>,
) => Promise<Value>;

interface CancellableTask {
  /** Null while no task runs. */
  taskState: TaskState | null;
  runTask: RunTask;
  cancelTask: () => void;
}

/** The user stays on the screen until the task settles, so that no other write overlaps it. */
export function useCancellableTask(): CancellableTask {
  const { t } = useTranslation();
  const [taskState, setTaskState] = useState<TaskState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  function updateTaskState(changes: Partial<TaskState>): void {
    setTaskState((state) => state && { ...state, ...changes });
  }

  function runTask<Value>(
    kind: TaskKind,
    run: (options: TaskOptions) => Promise<Value>,
  ): Promise<Value> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setTaskState({ kind, fraction: 0, isCancelling: false });
    const onProgress = (fraction: number): void => updateTaskState({ fraction });
    return run({ signal: controller.signal, onProgress }).finally(() => {
      setTaskState(null);
      // Closes the stop confirmation, if it is open.
      useDialogStore.getState().dialog?.close(null);
    });
  }

  function cancelTask(): void {
    controllerRef.current?.abort();
    updateTaskState({ isCancelling: true });
  }

  usePreventRemove(taskState !== null, async () => {
    const isConfirmed = await confirmAction({
      title: t('backup.stop.title'),
      message: t('backup.stop.message'),
      confirmLabel: t('backup.stop.confirm'),
      cancelLabel: t('common.continue'),
    });
    if (isConfirmed) cancelTask();
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { taskState, runTask, cancelTask };
}
