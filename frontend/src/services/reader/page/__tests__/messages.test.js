import { buildCommandScript, parseMessage } from "../messages";

test.each([
    { type: "ready" },
    { type: "position", currentIndex: 1, firstIndex: 0, lastIndex: 2, isHeadlineVisible: false },
    { type: "link", url: "mailto:editor@journal.example" },
    { type: "image", source: "data:image/png;base64,UE5H", altText: "" },
])("accepts %j", (message) => {
    expect(parseMessage(JSON.stringify(message))).toEqual(message);
});

test.each([
    "not JSON",
    "null",
    '{"type":"constructor"}',
    '{"type":"retry","index":-1}',
    '{"type":"retry","index":"0"}',
    '{"type":"position","currentIndex":0}',
    '{"type":"progress","index":0,"ratio":2}',
    '{"type":"height","height":1e9}',
    '{"type":"link","url":"javascript:alert(1)"}',
    '{"type":"link","url":"dogear://settings"}',
    '{"type":"image","source":"file:///photo.png","altText":""}',
    '{"type":"image","source":"http://images.example/a.png","altText":""}',
])("rejects %s", (text) => {
    expect(parseMessage(text)).toBeNull();
});

test("a command passes its argument as data", () => {
    const argument = { html: '");alert(1);//\u2028`${name}`\\</script>' };
    const showArticle = jest.fn();
    new Function("window", buildCommandScript("showArticle", argument))({ reader: { showArticle } });
    expect(showArticle).toHaveBeenCalledWith(argument);
});
