import type { CSSProperties, ReactElement } from 'react';
import { useStore } from 'zustand';

import { LARGE_NOISE_RATIO, SMALL_NOISE_RATIO, type FakeScale } from '../fake-scales';
import type { FakeScaleLink } from '../FakeScaleLink';

const GROUP_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  gap: '6px 12px',
  margin: 0,
  border: '1px solid #8886',
  borderRadius: 8,
};

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

function ScaleGroup({ link, scale }: { link: FakeScaleLink; scale: FakeScale }): ReactElement {
  const updateScale = (changes: Partial<FakeScale>): void => link.updateScale(scale.id, changes);
  return (
    <fieldset style={GROUP_STYLE}>
      <legend>{scale.name}</legend>
      <label>
        Load ({scale.unit}){' '}
        <input
          type="number"
          step="any"
          style={{ width: 72 }}
          defaultValue={scale.load}
          onChange={(event) => link.setLoad(scale.id, event.target.valueAsNumber || 0)}
        />
      </label>
      <Checkbox
        label="Running"
        isChecked={scale.isRunning}
        onChange={(isRunning) => updateScale({ isRunning })}
      />
      <Checkbox
        label="Noise"
        isChecked={scale.noiseRatio === LARGE_NOISE_RATIO}
        onChange={(isNoisy) =>
          updateScale({ noiseRatio: isNoisy ? LARGE_NOISE_RATIO : SMALL_NOISE_RATIO })
        }
      />
      <Checkbox
        label="Overload"
        isChecked={scale.range === 'overload'}
        onChange={(isOverload) => updateScale({ range: isOverload ? 'overload' : 'normal' })}
      />
      <Checkbox
        label="Underload"
        isChecked={scale.range === 'underload'}
        onChange={(isUnderload) => updateScale({ range: isUnderload ? 'underload' : 'normal' })}
      />
      <Checkbox
        label="Net mode"
        isChecked={scale.isNet}
        onChange={(isNet) => updateScale({ isNet })}
      />
      <Checkbox
        label="Refuse zero"
        isChecked={scale.refusesZero}
        onChange={(refusesZero) => updateScale({ refusesZero })}
      />
    </fieldset>
  );
}

export function ScaleControls({ link }: { link: FakeScaleLink }): ReactElement {
  const { scales, isPermissionRefused } = useStore(link.network);
  return (
    <div style={{ display: 'grid', gap: 8 }}>
      {scales.map((scale) => (
        <ScaleGroup key={scale.id} link={link} scale={scale} />
      ))}
      <Checkbox
        label="Refuse local network permission"
        isChecked={isPermissionRefused}
        onChange={(isRefused) => link.setPermissionRefused(isRefused)}
      />
    </div>
  );
}
