import { fireEvent, render, screen } from '@testing-library/react-native';
import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/locales';

import { Caption } from './Caption';

const LONG_TEXT = 'The Paulskirche and its tower. '.repeat(8);

beforeAll(() => registerPlugin(initReactI18next).init({ resources, lng: 'en' }));

test('a short caption has no button', () => {
  render(<Caption text="The Paulskirche" />);

  expect(screen.queryByRole('button')).toBeNull();
});

test('a long caption shows in full after a press', () => {
  render(<Caption text={LONG_TEXT} />);
  fireEvent.press(screen.getByRole('button', { name: /Show more/ }));

  expect(screen.getByText(LONG_TEXT)).not.toHaveProp('numberOfLines');
});
