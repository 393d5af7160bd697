import type { RideDetail, ThresholdKind } from '@terrain/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useViewer } from '../../api/useViewer';
import { promptSignIn } from '../../stores/prompts';
import ThresholdsSheet, { type ThresholdEdit } from '../../thresholds/ThresholdsSheet';

const SETTING_OF = { ftpW: 'ftp', maxHr: 'maxHr', massKg: 'mass' } as const;

interface SettingEditor {
  /** Undefined for a viewer who may not change the rider's settings. */
  editSetting?: (kind: ThresholdKind) => void;
  editor: ReactNode;
}

/** FTP, maximum heart rate and mass, edited without leaving the ride. */
export function useSettingEditor(ride: RideDetail): SettingEditor {
  const { hasActions, isDemo } = useViewer();
  const [edit, setEdit] = useState<ThresholdEdit | null>(null);
  const editSetting = useMemo(() => {
    if (!ride.isOwn || !hasActions) return undefined;
    if (isDemo) return () => promptSignIn();
    return (kind: ThresholdKind) =>
      setEdit({ kind, isUnset: !ride[SETTING_OF[kind]], rideDate: ride.localDate });
  }, [ride, hasActions, isDemo]);
  return {
    editSetting,
    editor: edit && <ThresholdsSheet {...edit} onDismiss={() => setEdit(null)} />,
  };
}
