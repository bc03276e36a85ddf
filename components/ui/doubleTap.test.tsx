import { render } from '@testing-library/react-native';

import { tapButton } from '@/test/tap';

import { Button } from './Button';

let startMs = 0;

function renderButtons() {
  startMs += 10_000;
  const onPress = jest.fn();
  render(
    <>
      <Button label="Download" onPress={onPress} />
      <Button label="Cancel" onPress={onPress} />
      <Button label="More" isRepeatable onPress={onPress} />
    </>,
  );
  return onPress;
}

test.each([
  ['on the same button is ignored', 'Download', 'Download', 150, 100, 1],
  ['on a button that replaced the first is ignored', 'Download', 'Cancel', 150, 100, 1],
  ['on a button that replaced a repeatable one is ignored', 'More', 'Cancel', 150, 100, 1],
  ['on a repeatable button counts', 'More', 'More', 150, 100, 2],
  ['at another position counts', 'Download', 'Cancel', 150, 160, 2],
  ['after the interval counts', 'Download', 'Download', 600, 100, 2],
])('a second tap %s', (_name, firstLabel, secondLabel, delayMs, pageY, expectedCount) => {
  const onPress = renderButtons();

  tapButton(firstLabel, { timestamp: startMs });
  tapButton(secondLabel, { timestamp: startMs + delayMs, pageY });

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
