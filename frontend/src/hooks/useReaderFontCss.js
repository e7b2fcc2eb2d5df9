import { useEffect, useState } from "react";
import { READER_FONT_FACES } from "../constants/fonts";
import { loadFontCss } from "../services/reader/page/loadFontCss";
import { useAdapters } from "./AppContext";

const cssPromisesByLoader = new WeakMap();

/** Returns the `@font-face` rules for a web view, or null while they load. The files are read once per launch. */
export const useReaderFontCss = () => {
    const { loadFontData } = useAdapters();
    const [fontCss, setFontCss] = useState(null);

    useEffect(() => {
        if (!cssPromisesByLoader.has(loadFontData)) {
            cssPromisesByLoader.set(loadFontData, loadFontCss(READER_FONT_FACES, loadFontData));
        }
        cssPromisesByLoader.get(loadFontData).then(setFontCss);
    }, [loadFontData]);

    return fontCss;
};
