import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const BUTTON_SCALE_FACTOR = 1.6;
const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

const clampValue = (value, min, max) => {
    "worklet";
    return Math.min(Math.max(value, min), max);
};

/** Limits the translation so that no gap opens between `image`, which is fitted into `frame`, and an edge of `frame`. */
export const clampTransform = ({ scale, x, y }, { frame, image = frame }) => {
    "worklet";
    const displayScale = scale * Math.min(frame.width / image.width, frame.height / image.height);
    const maxX = Math.max(0, (image.width * displayScale - frame.width) / 2);
    const maxY = Math.max(0, (image.height * displayScale - frame.height) / 2);
    return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
};

/** Multiplies the scale by `factor`, keeping the point at `focus` (frame coordinates; default: the center) fixed. */
export const scaleTransform = (transform, sizes, factor, focus) => {
    "worklet";
    const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
    const ratio = scale / transform.scale;
    const focusX = focus ? focus.x - sizes.frame.width / 2 : 0;
    const focusY = focus ? focus.y - sizes.frame.height / 2 : 0;
    const x = focusX + (transform.x - focusX) * ratio;
    const y = focusY + (transform.y - focusY) * ratio;
    return clampTransform({ scale, x, y }, sizes);
};

/** Pinch, pan and double-tap zoom for ZoomableImage, with `zoomIn` and `zoomOut` as alternatives to the gestures. */
export const useImageZoom = () => {
    const transform = useSharedValue(IDENTITY_TRANSFORM);
    const sizes = useSharedValue({ frame: { width: 1, height: 1 } });

    const pinch = usePinchGesture({
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            "worklet";
            transform.set(scaleTransform(transform.get(), sizes.get(), scaleChange, { x: focalX, y: focalY }));
        },
    });
    const pan = usePanGesture({
        averageTouches: true,
        onUpdate: ({ changeX, changeY }) => {
            "worklet";
            const { scale, x, y } = transform.get();
            transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, sizes.get()));
        },
    });
    const doubleTap = useTapGesture({
        numberOfTaps: 2,
        maxDistance: 20,
        onActivate: ({ x, y }) => {
            "worklet";
            const factor = transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
            transform.set(withTiming(scaleTransform(transform.get(), sizes.get(), factor, { x, y })));
        },
    });
    const animatedStyle = useAnimatedStyle(() => {
        const { scale, x, y } = transform.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    const zoomBy = (factor) => transform.set(withTiming(scaleTransform(transform.get(), sizes.get(), factor)));
    const setSize = (name, { width, height }) => {
        if (width > 0 && height > 0) sizes.set({ ...sizes.get(), [name]: { width, height } });
    };

    return {
        gesture: useSimultaneousGestures(pinch, pan, doubleTap),
        animatedStyle,
        zoomIn: () => zoomBy(BUTTON_SCALE_FACTOR),
        zoomOut: () => zoomBy(1 / BUTTON_SCALE_FACTOR),
        handleLayout: ({ nativeEvent }) => setSize("frame", nativeEvent.layout),
        handleImageLoad: ({ source }) => setSize("image", source),
    };
};
