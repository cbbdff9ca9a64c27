import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/services/services-context';

import { ScaleMonitor } from './scale-monitor';

const ScaleMonitorContext = createContext<ScaleMonitor | null>(null);

export function ScaleMonitorProvider({ children }: { children: ReactNode }): ReactElement {
  const { scaleLink } = useServices();
  const [monitor] = useState(() => new ScaleMonitor(scaleLink));
  useEffect(() => () => monitor.stopAllScales(), [monitor]);
  return <ScaleMonitorContext value={monitor}>{children}</ScaleMonitorContext>;
}

export function useScaleMonitor(): ScaleMonitor {
  const monitor = use(ScaleMonitorContext);
  if (monitor === null) throw new Error('useScaleMonitor requires a ScaleMonitorProvider');
  return monitor;
}
