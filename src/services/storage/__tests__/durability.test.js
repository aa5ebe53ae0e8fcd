import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {
  arrivalsFrom,
  linkedIdsOf,
  rowOf,
  searchTextOf,
} from '../../../core/library';
import {
  sampleItem,
  samplePlan,
} from '../../../core/library/__tests__/arbitraries';
import {createDevice} from './deviceStorage';
import {createMemoryStore} from './memoryStore';

const HISTORIES = 20;
const ACTIONS_EACH = 150;

const anyAction = fc.record({
  name: fc.constantFrom(
    'create',
    'createPlan',
    'edit',
    'duplicate',
    'delete',
    'import',
    'restart',
  ),
  choice: fc.nat(),
  // A failure hits one write; a stop hits that write and all after it.
  fault: fc.constantFrom('failure', 'stop'),
  faultyWrite: fc.constantFrom(0, 1, 2, null),
});

const contentsOf = async store => {
  const rows = await store.list();
  return sortBy(await Promise.all(rows.map(({id}) => store.get(id))), 'id');
};

const operationFor = ({name, choice}, items, newId) => {
  const chosen = items[choice % items.length];
  const targetIds = items.filter(({kind}) => kind !== 'plan').map(({id}) => id);
  const newPlan = () =>
    samplePlan(newId(), targetIds.slice(choice % 7).slice(0, 4));
  const changed = chosen && {...chosen, description: `Édition ${choice}`};
  const put = value => store => store.put(value);

  if (name === 'create' || !chosen) {
    return put(sampleItem(choice % 2 ? 'course' : 'routine', newId()));
  }
  return {
    createPlan: () => put(newPlan()),
    edit: () => put(changed),
    duplicate: () => put({...chosen, id: newId()}),
    delete: () => store => store.remove(chosen.id),
    import: () => {
      const file = [newPlan(), changed, sampleItem('routine', newId())];
      return put(
        arrivalsFrom(file, new Map(items.map(item => [item.id, item])), newId),
      );
    },
    restart: () => store => store.list(),
  }[name]();
};

const inject = (device, {fault, faultyWrite}) => {
  let writes = 0;
  device.beforeWrite = () => {
    const write = writes++;
    if (
      faultyWrite !== null &&
      (fault === 'stop' ? write >= faultyWrite : write === faultyWrite)
    ) {
      throw new Error(fault);
    }
  };
};

const expectAgreement = async (store, items) => {
  expect(await contentsOf(store)).toEqual(items);
  expect(sortBy(await store.list(), 'id')).toEqual(items.map(rowOf));
  expect(await store.list('searchText')).toEqual(
    new Map(items.map(item => [item.id, searchTextOf(item)])),
  );
  expect(items.map(rowOf)).toEqual(
    expect.arrayContaining(await store.list('recent')),
  );
  const ids = new Set(items.map(({id}) => id));
  expect(items.flatMap(linkedIdsOf).filter(id => !ids.has(id))).toEqual([]);
};

test('acknowledged changes survive failures and stops, and no others appear', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyAction, {minLength: ACTIONS_EACH, maxLength: ACTIONS_EACH}),
      async actions => {
        const [device, model] = [createDevice(), createMemoryStore()];
        let store = device.restart();
        let lastId = 0;
        for (const action of actions) {
          const operate = operationFor(
            action,
            await contentsOf(model),
            () => `i${++lastId}`,
          );
          inject(device, action);
          await operate(store).then(
            () => operate(model),
            error => expect(error.message).toBe(action.fault),
          );
          if (action.fault === 'stop' || action.name === 'restart') {
            store = device.restart();
          }
          if (action.name === 'restart') {
            await expectAgreement(store, await contentsOf(model));
          }
        }
        await expectAgreement(device.restart(), await contentsOf(model));
      },
    ),
    {numRuns: HISTORIES, endOnFailure: true},
  ));

test.each([0, 1, 2])(
  'a large import stopped at write %i leaves no dangling link, and can be finished',
  async faultyWrite => {
    const file = range(250).flatMap(index => [
      samplePlan(`p${index}`, [`r${249 - index}`]),
      sampleItem('routine', `r${index}`),
    ]);
    const device = createDevice();
    inject(device, {fault: 'stop', faultyWrite});
    await expect(device.restart().put(file)).rejects.toThrow('stop');

    inject(device, {faultyWrite: null});
    const store = device.restart();
    const arrived = await contentsOf(store);
    await expectAgreement(store, arrived);
    await store.put(
      arrivalsFrom(file, new Map(arrived.map(item => [item.id, item])), null),
    );
    expect(isEqual(await contentsOf(store), sortBy(file, 'id'))).toBe(true);
  },
);
