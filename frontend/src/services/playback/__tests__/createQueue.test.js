import * as fc from "fast-check";

import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";

test("addLast appends and addNext prepends", async () => {
    const { keys, services, getQueueKeys } = await createListeningHarness();
    await services.queue.addLast(keys[0]);
    await services.queue.addLast(keys[1]);
    await services.queue.addNext(keys[2]);
    expect(getQueueKeys()).toEqual([keys[2], keys[0], keys[1]]);
});

test("a keyword filter does not hide a queued episode", async () => {
    const { keys, services, getItem, getQueueKeys } = await createListeningHarness();
    await services.queue.addLast(keys[0]);
    await services.filters.addFilter({ term: getItem(keys[0]).title });
    expect(getItem(keys[0]).filterIds).toHaveLength(1);
    expect(getQueueKeys()).toEqual([keys[0]]);
});

test("an episode of an article feed can be queued and played", async () => {
    const { keys, feedId, services, playFor, getState, getQueueKeys } = await createListeningHarness();
    await services.subscriptions.updateFeed(feedId, { kind: "article" });
    await services.queue.addLast(keys[1]);
    await playFor(keys[0], 2);
    expect([getState().status, getQueueKeys()]).toEqual(["playing", [keys[1]]]);
});

test("a move is one user edit with a fractional sortIndex", async () => {
    const { keys, services } = await createListeningHarness();
    for (const key of keys) await services.queue.addLast(key);
    const listener = jest.fn();
    services.library.queue.subscribe(listener);
    await services.queue.move(keys[2], 1);
    expect(listener.mock.calls).toMatchObject([[{ origin: "user", next: { itemKey: keys[2], sortIndex: 1.5 } }]]);
});

test("moves keep working once no number fits between two neighbors", async () => {
    const { keys, services, getQueueKeys } = await createListeningHarness();
    for (const key of keys) await services.queue.addLast(key);
    for (let moveCount = 0; moveCount < 70; moveCount++) {
        const [first, second, third] = getQueueKeys();
        await services.queue.move(third, 1);
        expect(getQueueKeys()).toEqual([first, third, second]);
    }
});

test("the current episode cannot be queued", async () => {
    const { keys, services, playFor } = await createListeningHarness();
    await playFor(keys[0], 1);
    await services.queue.addLast(keys[0]);
    expect(services.library.queue.getAll()).toEqual([]);
});

test("any sequence of edits gives the order that an array would have", async () => {
    const { keys, services, getQueueKeys } = await createListeningHarness({ episodes: Array(5).fill({}) });
    const editArbitrary = fc.tuple(fc.constantFrom(...keys), fc.option(fc.nat(6)));
    const property = fc.asyncProperty(fc.array(editArbitrary, { maxLength: 20 }), async (edits) => {
        await services.queue.clear();
        let expectedKeys = [];
        for (const [key, index] of edits) {
            expectedKeys = expectedKeys.filter((otherKey) => otherKey !== key);
            if (index !== null) expectedKeys.splice(index, 0, key);
            await (index === null ? services.queue.remove(key) : services.queue.move(key, index));
        }
        expect(getQueueKeys()).toEqual(expectedKeys);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
});
