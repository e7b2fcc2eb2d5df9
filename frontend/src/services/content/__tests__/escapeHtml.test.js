import { escapeHtml } from "../escapeHtml";

test("escapes every character that can end text or an attribute value", () => {
    expect(escapeHtml(`<a b="c" d='e'>&amp;`)).toBe("&lt;a b=&quot;c&quot; d=&#39;e&#39;&gt;&amp;amp;");
});
