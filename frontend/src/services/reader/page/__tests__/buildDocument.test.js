import { createColors } from "../../../../constants/theme";
import { buildAppearanceCss, buildDocument } from "../buildDocument";
import { loadFontCss } from "../loadFontCss";

const APPEARANCE = { scheme: "dark", colors: createColors("dark", "red"), fontSize: 18 };
const buildPage = (title) => buildDocument({ variant: "reader", title, appearanceCss: buildAppearanceCss(APPEARANCE) });

test("the policy allows only https and data images, data fonts and inline styles", () => {
    expect(buildPage("Title")).toContain(
        `content="default-src 'none'; img-src https: data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"`,
    );
});

test("the document has no script element, whatever its title", () => {
    expect(buildPage("</title><script>alert(1)</script>")).not.toContain("<script");
});

test("every CSS variable in use is defined", () => {
    const html = buildPage("Title");
    const names = [...html.matchAll(/var\((--[\w-]+)\)/g)].map((match) => match[1]);
    expect(names).toContain("--color-reader-text");
    expect(names.filter((name) => !html.includes(`${name}:`))).toEqual([]);
});

test("the system text scale multiplies the font size", () => {
    expect(buildAppearanceCss({ ...APPEARANCE, fontScale: 1.5 })).toContain("--font-size: 27px");
});

test("fonts are data URIs, and one that fails to load is omitted", async () => {
    const faces = ["Inter", "Literata"].map((family) => ({ family, asset: family }));
    const css = await loadFontCss(faces, (asset) => (asset === "Inter" ? "Rk9OVA==" : Promise.reject(new Error())));
    expect(css).toContain("data:font/woff2;base64,Rk9OVA==");
    expect(css).not.toContain("Literata");
});
