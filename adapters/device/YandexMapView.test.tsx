import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, PixelRatio } from 'react-native';
import { Marker, Polyline, Yamap } from 'react-native-yamap-plus';

import type { MapHandle, MapViewProps } from '../mapTypes';
import { YandexMapView } from './YandexMapView';

const mockSetCenter = jest.fn();

jest.mock('react-native-yamap-plus', () => ({
  Marker: jest.fn(() => null),
  Polyline: () => null,
  Yamap: ({ ref, children }: { ref: { current: object }; children: unknown }) => {
    ref.current = { setCenter: mockSetCenter };
    return children;
  },
}));

const CENTER = { lat: 50.11, lon: 8.68 };
const MARKER = { ...CENTER, id: 'a', image: { uri: 'data:image/png,' }, accessibilityLabel: 'A' };

function createMap(props: Partial<MapViewProps>) {
  return (
    <YandexMapView
      initialCamera={{ center: CENTER, zoom: 15 }}
      markers={[]}
      polylines={[]}
      tileOverlay={null}
      isDark={false}
      isInteractive
      bottomInset={0}
      {...props}
    />
  );
}

const getYamap = () => screen.UNSAFE_getByType(Yamap);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2);
  // Stays pending, so that no state changes after a test.
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockReturnValue(new Promise(() => {}));
});

it('scales a three-pixel-per-point marker to the screen density', () => {
  render(createMap({ markers: [MARKER] }));

  expect(screen.UNSAFE_getByType(Marker).props.scale).toBeCloseTo(2 / 3);
});

it('reports a marker press by ID', () => {
  const onMarkerPress = jest.fn();
  render(createMap({ markers: [MARKER], onMarkerPress }));
  fireEvent.press(screen.UNSAFE_getByType(Marker));

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

it('does not update a marker whose values are unchanged', () => {
  render(createMap({ markers: [MARKER], onMarkerPress: jest.fn() }));
  screen.rerender(createMap({ markers: [structuredClone(MARKER)], onMarkerPress: jest.fn() }));

  expect(Marker).toHaveBeenCalledTimes(1);
});

it('keeps the logo above bottomInset', () => {
  render(createMap({ bottomInset: 90 }));

  expect(getYamap().props.logoPadding.vertical).toBeGreaterThan(90 * 2);
});

it('uses night mode in the dark theme', () => {
  render(createMap({ isDark: true }));

  expect(getYamap().props.nightMode).toBe(true);
});

it('hides points of interest', () => {
  render(createMap({}));

  expect(JSON.parse(getYamap().props.mapStyle)).toContainEqual(
    expect.objectContaining({ tags: { any: ['poi'] }, stylers: { visibility: 'off' } }),
  );
});

it('passes the tile overlay to the native view', () => {
  const tileOverlay = { urlTemplate: 'https://example.org/{z}/{x}/{y}', minZoom: 12, maxZoom: 18 };
  render(createMap({ tileOverlay }));

  expect(getYamap().props.tileOverlay).toEqual(tileOverlay);
});

it('ignores a change of initialCamera', () => {
  render(createMap({}));
  screen.rerender(createMap({ initialCamera: { center: { lat: 1, lon: 2 }, zoom: 3 } }));

  expect(getYamap().props.initialRegion).toEqual({ ...CENTER, zoom: 15 });
});

it.each([
  ['GESTURES', true],
  ['APPLICATION', false],
])('reports the camera reason %s as isGesture = %s', (reason, expectedIsGesture) => {
  const onCameraChange = jest.fn();
  render(createMap({ onCameraChange }));
  fireEvent(getYamap(), 'cameraPositionChangeEnd', {
    nativeEvent: { point: CENTER, zoom: 16, reason },
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: CENTER, zoom: 16 }, expectedIsGesture);
});

it('moves the camera without rotation or tilt', () => {
  const ref = createRef<MapHandle>();
  render(createMap({ ref }));
  ref.current?.moveCamera({ center: CENTER, zoom: 17 }, false);

  expect(mockSetCenter).toHaveBeenCalledWith(CENTER, 17, 0, 0, 0);
});

it('omits a polyline with fewer than two points', () => {
  render(createMap({ polylines: [{ id: 'a', points: [], color: '#000', outlineColor: '#fff' }] }));

  expect(screen.UNSAFE_queryByType(Polyline)).toBeNull();
});

it('never passes the zIndex 0, which iOS ignores', () => {
  render(createMap({ markers: [0, 1].map((zIndex) => ({ ...MARKER, id: `${zIndex}`, zIndex })) }));

  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.zIndex)).toEqual([1, 2]);
});

it('replaces the native line when a dashed route becomes solid', () => {
  const line = { id: 'a', points: [CENTER, CENTER], color: '#000', outlineColor: '#fff' };
  render(createMap({ polylines: [{ ...line, isDashed: true }] }));
  const dashedLine = screen.UNSAFE_getByType(Polyline);
  screen.rerender(createMap({ polylines: [line] }));

  expect(screen.UNSAFE_getByType(Polyline) === dashedLine).toBe(false);
});

describe('with a screen reader', () => {
  const DISTANT_MARKER = { ...MARKER, id: 'b', lat: 50.2, accessibilityLabel: 'B' };

  async function renderLabelledMap(props: Partial<MapViewProps> = {}) {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    render(createMap({ markers: [MARKER, DISTANT_MARKER], ...props }));
    fireEvent(await screen.findByTestId('marker-labels'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 800 } },
    });
  }

  it('places a labelled button over a visible marker', async () => {
    await renderLabelledMap();

    expect(screen.getByRole('button', { name: 'A' })).toHaveStyle({ left: 176, top: 376 });
  });

  it('labels only the markers that the moved camera shows', async () => {
    await renderLabelledMap();
    fireEvent(getYamap(), 'cameraPositionChangeEnd', {
      nativeEvent: { point: DISTANT_MARKER, zoom: 15 },
    });

    expect(screen.getByRole('button')).toHaveAccessibleName('B');
  });

  it('reports the activation of a label as a marker press', async () => {
    const onMarkerPress = jest.fn();
    await renderLabelledMap({ onMarkerPress });
    fireEvent.press(screen.getByRole('button', { name: 'A' }));

    expect(onMarkerPress).toHaveBeenCalledWith('a');
  });
});
