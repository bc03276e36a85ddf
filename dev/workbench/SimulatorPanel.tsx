import { useState } from 'react';
import { useStore } from 'zustand';

import type { Coordinate } from '@/types/geo';

import type { Simulator, SimulatorState } from '../simulator/types';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;
const WALKING_SPEED_MPS = 1.25;
const POSITIONS: Record<string, Coordinate | null> = {
  Römerberg: { lat: 50.11045, lon: 8.68225 },
  Hauptwache: { lat: 50.1135, lon: 8.6788 },
  Börneplatz: { lat: 50.1119, lon: 8.6889 },
  'Mainz (outside the city)': { lat: 49.9988, lon: 8.2742 },
  'No fix': null,
};

type SwitchKey = keyof Pick<SimulatorState, 'hasLocationServices' | 'isOnline' | 'isCallActive'>;

export function SimulatorPanel({ simulator }: { simulator: Simulator }) {
  const state = useStore(simulator);
  const [speedFactor, setSpeedFactor] = useState(5);
  const lockScreen = state.playPrompt ?? state.audio;

  function setPosition(position: Coordinate | null): void {
    simulator.stopWalking();
    simulator.setState({ position });
  }

  function renderSwitch(label: string, key: SwitchKey) {
    return (
      <label>
        {label}
        <input
          type="checkbox"
          checked={state[key]}
          onChange={(event) => simulator.setState({ [key]: event.target.checked })}
        />
      </label>
    );
  }

  return (
    <>
      <fieldset>
        <legend>Location</legend>
        <label>
          Permission
          <select
            value={state.permission}
            onChange={(event) =>
              simulator.setState({ permission: PERMISSIONS[event.target.selectedIndex] })
            }
          >
            {PERMISSIONS.map((permission) => (
              <option key={permission}>{permission}</option>
            ))}
          </select>
        </label>
        {renderSwitch('Location services', 'hasLocationServices')}
        <select
          aria-label="Go to"
          value=""
          onChange={(event) => setPosition(POSITIONS[event.target.value] ?? null)}
        >
          <option value="">Go to…</option>
          {Object.keys(POSITIONS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <button
          disabled={!state.map}
          onClick={() => setPosition(state.map?.getCamera().center ?? null)}
        >
          Go to the centre of the map
        </button>
        <output>
          {state.position
            ? `${state.position.lat.toFixed(5)}, ${state.position.lon.toFixed(5)}`
            : 'No fix'}
        </output>
      </fieldset>
      <fieldset>
        <legend>Walk</legend>
        <label>
          Speed {speedFactor}×
          <input
            type="range"
            min={1}
            max={20}
            value={speedFactor}
            disabled={state.isWalking}
            onChange={(event) => setSpeedFactor(event.target.valueAsNumber)}
          />
        </label>
        {state.isWalking ? (
          <button onClick={simulator.stopWalking}>Stop walking</button>
        ) : (
          <button
            disabled={state.route.length === 0}
            onClick={() => simulator.walkAlong(state.route, speedFactor * WALKING_SPEED_MPS)}
          >
            Walk along the tour or route
          </button>
        )}
        {state.route.length === 0 && <small>Open a tour or start a navigation first.</small>}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {renderSwitch('Online', 'isOnline')}
        {renderSwitch('In a call', 'isCallActive')}
        <button onClick={simulator.pauseExternally}>Remove the headphones</button>
        <button disabled={!lockScreen} onClick={simulator.playExternally}>
          Play on the lock screen
        </button>
        {lockScreen && <small>Lock screen: {lockScreen.title}</small>}
        {state.spokenTexts.length > 0 && <small>Spoken: {state.spokenTexts.at(-1)}</small>}
        {state.sharedTexts.length > 0 && <small>Shared: {state.sharedTexts.at(-1)}</small>}
        {state.settingsOpenCount > 0 && (
          <small>The app asked for the phone’s settings. Use this panel.</small>
        )}
      </fieldset>
    </>
  );
}
