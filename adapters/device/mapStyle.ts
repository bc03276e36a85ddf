interface MapPalette {
  land: string;
  building: string;
  park: string;
  water: string;
  road: string;
  label: string;
}

const LIGHT_PALETTE: MapPalette = {
  land: '#F1ECE1',
  building: '#E3DAC9',
  park: '#D9E3C7',
  water: '#BBD1DF',
  road: '#FFFFFF',
  label: '#635C52',
};

const DARK_PALETTE: MapPalette = {
  land: '#14161B',
  building: '#1F222A',
  park: '#18231C',
  water: '#14222F',
  road: '#30343E',
  label: '#B3AB9B',
};

function createColorRule(tags: string[], color: string) {
  return { tags: { any: tags }, elements: 'geometry', stylers: { color } };
}

/** Later rules override earlier ones. Format: https://yandex.com/dev/mapkit/doc/en/style */
function createMapStyle(palette: MapPalette): string {
  return JSON.stringify([
    { stylers: { saturation: -0.7 } },
    { types: 'polygon', elements: 'geometry', stylers: { color: palette.land } },
    createColorRule(['vegetation', 'park', 'cemetery'], palette.park),
    createColorRule(['water'], palette.water),
    createColorRule(['building'], palette.building),
    createColorRule(['road'], palette.road),
    { elements: 'label.text.fill', stylers: { color: palette.label } },
    { elements: 'label.text.outline', stylers: { color: palette.land } },
    // Shop and restaurant pins would compete with the places' pins.
    { tags: { any: ['poi'] }, types: 'point', stylers: { visibility: 'off' } },
  ]);
}

export const LIGHT_MAP_STYLE = createMapStyle(LIGHT_PALETTE);
export const DARK_MAP_STYLE = createMapStyle(DARK_PALETTE);
