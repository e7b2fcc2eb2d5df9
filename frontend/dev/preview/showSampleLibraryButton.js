const BUTTON_STYLE = `position: fixed; top: 0; left: 50%; transform: translateX(-50%); padding: 2px 10px;
    font: 11px system-ui; opacity: 0.7; cursor: pointer;`;

/** Adds the preview's only control outside the React tree, so that the app contains nothing of it. */
export const showSampleLibraryButton = (loadSampleLibrary) => {
    const button = Object.assign(document.createElement("button"), { textContent: "Load sample library" });
    button.style.cssText = BUTTON_STYLE;
    button.addEventListener("click", async () => {
        Object.assign(button, { disabled: true, textContent: "Loading…" });
        await loadSampleLibrary();
        button.remove();
    });
    document.body.append(button);
};
