/* Without this, the browser treats a row swipe as its own horizontal pan and delays the row's touch events. */
[data-testid="item-row"] {
    touch-action: pan-y;
}

/*
 * A covered screen keeps its layout, as on a phone. Under the router's `display: none`, FlashList measures every row as
 * 0 pixels high and mounts the whole list.
 */
[inert][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}
