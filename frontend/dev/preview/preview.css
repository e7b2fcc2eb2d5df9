/* Without this, the browser treats a row swipe as its own horizontal pan and delays the row's touch events. */
[data-testid="item-row"] {
    touch-action: pan-y;
}
