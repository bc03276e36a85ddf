import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeField } from './CodeField';
import { TextField } from './TextField';

describe('CodeField', () => {
  function enterCode(kind: 'digits' | 'alphanumeric', text: string) {
    const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
    render(<CodeField label="Code" kind={kind} length={6} value="" {...handlers} />);
    fireEvent.changeText(screen.getByLabelText('Code'), text);
    return handlers;
  }

  test('a pasted code loses its spaces and is upper-cased', () => {
    expect(enterCode('alphanumeric', ' k7m 2qx ').onComplete).toHaveBeenCalledWith('K7M2QX');
  });

  test('a digit code ignores letters', () => {
    expect(enterCode('digits', 'Code: 12a3').onChangeText).toHaveBeenCalledWith('123');
  });

  test('a partial code does not complete', () => {
    expect(enterCode('digits', '12345').onComplete).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  test('text over the limit is counted and not truncated', () => {
    render(<TextField label="Title" value="Paulskirche" characterLimit={10} />);
    expect(screen.getByText('11 / 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).not.toHaveProp('maxLength');
  });

  test('an error replaces the hint', async () => {
    render(<TextField label="Title" value="" hint="Shown to your class" error="Enter a title" />);
    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(screen.queryByText('Shown to your class')).toBeNull();
  });
});
