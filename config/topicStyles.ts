import type { PinIcon } from '@/types/admin';

/** A pin's symbol and a cluster's number are white, so each colour has 4.5:1 against white. */
export const TOPIC_COLORS = [
  { name: 'red', value: '#B23A2E' },
  { name: 'rust', value: '#B4530F' },
  { name: 'ochre', value: '#86651B' },
  { name: 'olive', value: '#5F7026' },
  { name: 'green', value: '#2B7550' },
  { name: 'teal', value: '#17727D' },
  { name: 'blue', value: '#456488' },
  { name: 'indigo', value: '#4B52B0' },
  { name: 'violet', value: '#7A4A9E' },
  { name: 'berry', value: '#A3356F' },
] as const;

export const PIN_FOREGROUND_COLOR = '#FFFFFF';

export const PIN_ICONS: PinIcon[] = [
  'flag',
  'square',
  'star',
  'book',
  'business',
  'musical-notes',
  'boat',
  'hammer',
  'leaf',
  'megaphone',
  'people',
  'home',
  'school',
  'storefront',
];
