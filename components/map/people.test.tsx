import { act, fireEvent, screen } from 'expo-router/testing-library';

import { CITY_CENTER, createPlace, NATIONAL_SOCIALISM_TOPIC } from '@/test/fixtures';
import { getMapProps, panMapTo } from '@/test/mapView';
import { pressButton, renderApp } from '@/test/renderApp';
import { tapButton } from '@/test/tap';
import { offsetCoordinate } from '@/utils/geometry';

const PEOPLE = ['Anna', 'Bert', 'Cora'].map((name, index) =>
  createPlace({
    id: name,
    title: `${name} Example`,
    kind: 'person',
    topicId: NATIONAL_SOCIALISM_TOPIC.id,
    category: 'persecuted',
    periodStart: 1933,
    periodEnd: 1945,
    birthYear: 1890,
    addressGroupId: 'Anna',
    ...offsetCoordinate(CITY_CENTER, 0, index * 14),
  }),
);
const LEAF_PINS = { pin: 'leaf', selectedPin: 'large-leaf', selectedSensitivePin: 'grey-leaf' };
const TOPIC = {
  ...NATIONAL_SOCIALISM_TOPIC,
  categories: NATIONAL_SOCIALISM_TOPIC.categories.map((category) => ({
    ...category,
    icon: 'leaf',
    markers: LEAF_PINS,
  })),
};

const renderPeople = (path: string) =>
  renderApp(path, {
    mockApi(api) {
      api.onGet('/places').reply(200, PEOPLE);
      api.onGet('/topics').reply(200, [TOPIC]);
      for (const person of PEOPLE) api.onGet(`/places/${person.id}`).reply(200, person);
    },
  });

it('draws one pin for an address, with the symbol of its category', async () => {
  await renderPeople('/');
  await screen.findByRole('button', { name: /^Anna Example/ });
  panMapTo({ center: CITY_CENTER, zoom: 19 });
  expect(getMapProps().markers).toMatchObject([{ image: { uri: LEAF_PINS.pin } }]);
});

it('lists the people of a pin', async () => {
  await renderPeople('/');
  await pressButton('Anna Example, Bert Example and Cora Example, NS era');
  expect(screen.getByText('3 people at this address')).toBeOnTheScreen();
});

it('selects nobody from the list with the second half of a double tap on a pin', async () => {
  await renderPeople('/');
  await pressButton(/^Anna Example, Bert/);
  const touch = { pageX: 100, pageY: 100, timestamp: 0 };
  fireEvent(screen.getByTestId('map'), 'startShouldSetResponderCapture', { nativeEvent: touch });

  tapButton('Bert Example', { ...touch, timestamp: 150 });

  expect(screen.getByText('3 people at this address')).toBeOnTheScreen();
});

it('shows a person’s own years on the card, and not the period', async () => {
  await renderPeople('/?placeId=Bert');
  expect(await screen.findByText('born 1890 · Example Street 1')).toBeOnTheScreen();
  expect(screen.queryByText(/1933/)).toBeNull();
});

describe('a site that bears a name, in a topic with places of remembrance', () => {
  const plaque = createPlace({
    id: 'plaque',
    title: 'Plaque for Dora Example',
    topicId: TOPIC.id,
    category: 'resistance',
    periodStart: 1933,
    periodEnd: 1945,
  });
  const resistance = { key: 'resistance', name: 'Resistance', isSensitive: false };
  const renderPlaque = (path: string) =>
    renderApp(path, {
      mockApi(api) {
        api.onGet('/places').reply(200, [plaque]);
        api.onGet('/places/plaque').reply(200, plaque);
        api
          .onGet('/topics')
          .reply(200, [{ ...TOPIC, categories: [...TOPIC.categories, resistance] }]);
      },
    });

  it('has no period on its card', async () => {
    await renderPlaque('/?placeId=plaque');
    expect(await screen.findByText('NS era · Resistance')).toBeOnTheScreen();
    expect(screen.queryByText(/1933/)).toBeNull();
  });

  it('has only a labelled period on its page', async () => {
    await renderPlaque('/places/plaque');
    await screen.findByText('NS era · Resistance');
    expect(screen.getByText(/1933/)).toHaveTextContent('Period: 1933–1945');
  });
});

it('lists an address as one row in Nearby, led by the nearest person', async () => {
  const { adapters } = await renderPeople('/nearby');
  await act(() => adapters.location.emitFix(offsetCoordinate(CITY_CENTER, 0, 78)));
  expect(await screen.findByRole('button', { name: /The persecuted/ })).toHaveTextContent(
    /NS era · The persecuted.*Cora Example, Anna Example and Bert Example.*3\speople.*50\sm/,
  );
});
