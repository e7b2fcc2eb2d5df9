import { buildListRows } from "../buildListRows";

const createItem = (key, day, hour) => ({
    key,
    enclosureUrl: null,
    publishedAt: new Date(2027, 0, day, hour).getTime(),
});
const ITEMS = [createItem("a", 10, 23), createItem("b", 10, 0), createItem("c", 9, 23)];

const describeRows = (rows) => rows.map((row) => row.item?.key ?? new Date(row.time).getDate());

test("a heading precedes each local day, newest first", () => {
    expect(describeRows(buildListRows(ITEMS, "publishedAt"))).toEqual([10, "a", "b", 9, "c"]);
});

test("a heading precedes each local day, oldest first", () => {
    expect(describeRows(buildListRows([...ITEMS].reverse(), "publishedAt"))).toEqual([9, "c", 10, "b", "a"]);
});

test("there are no headings without a day field", () => {
    expect(describeRows(buildListRows(ITEMS))).toEqual(["a", "b", "c"]);
});
