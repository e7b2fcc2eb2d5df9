import { clampTransform, scaleTransform } from "../useImageZoom";

const SIZES = { frame: { width: 400, height: 800 }, image: { width: 1000, height: 500 } };

test("zooming keeps the focused point in position", () => {
    expect(scaleTransform({ scale: 1, x: 0, y: 0 }, SIZES, 2, { x: 300, y: 400 })).toMatchObject({ scale: 2, x: -100 });
});

test("panning stops at the image's edge, and an axis that fits stays centered", () => {
    expect(clampTransform({ scale: 2, x: 900, y: 50 }, SIZES)).toEqual({ scale: 2, x: 200, y: 0 });
});

test("zooming out stops at the fitted size", () => {
    expect(scaleTransform({ scale: 2, x: 200, y: 0 }, SIZES, 0.1)).toEqual({ scale: 1, x: 0, y: 0 });
});
