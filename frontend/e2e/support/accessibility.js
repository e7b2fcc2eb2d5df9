import { AxeBuilder } from "@axe-core/playwright";

import { MIN_TOUCH_SIZE } from "../../src/constants/theme.js";

const BLOCKING_IMPACTS = ["serious", "critical"];
const BROWSER_ONLY_RULES = [
    // It concerns the preview's HTML page; a native screen has no <title>.
    "document-title",
    // A browser scrolls by keyboard only where it can focus; VoiceOver and TalkBack scroll any native scroll view.
    "scrollable-region-focusable",
];
// A letter tile stands for an image and is hidden from screen readers. WCAG 2.5.3 exempts such text, but axe requires it
// in its control's name. The theme's unit test checks its contrast.
const HIDE_SYMBOLIC_TEXT_CSS = '[data-testid="artwork-letter"] { display: none; }';
const CONTROL_ROLES = ["button", "link", "checkbox", "radio", "switch", "tab", "slider"];
const CONTROL_SELECTOR = ["input", "textarea", ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join(", ");

/** Returns a description of each serious or critical axe finding. */
export const findAxeViolations = async (page) => {
    const style = await page.addStyleTag({ content: HIDE_SYMBOLIC_TEXT_CSS });
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ["violations"] })
        .disableRules(BROWSER_ONLY_RULES)
        .analyze();
    await style.evaluate((element) => element.remove());
    return violations
        .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
};

/** Returns a description of each rendered control that is narrower or lower than MIN_TOUCH_SIZE. */
export const findSmallTouchTargets = (page) =>
    page.locator(CONTROL_SELECTOR).evaluateAll(
        (elements, minSize) =>
            elements
                .filter((element) => element.checkVisibility())
                .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
                .map(
                    ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
                        `touch target ${offsetWidth}x${offsetHeight}: ${ariaLabel ?? textContent}`,
                ),
        MIN_TOUCH_SIZE,
    );
