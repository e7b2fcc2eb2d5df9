import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useAdapters } from "../../hooks/AppContext";

const FILL_STYLE = { width: "100%", height: "100%" };

/** `zoom` is the result of `useImageZoom`. */
export const ZoomableImage = ({ image, zoom }) => {
    const { Image } = useAdapters();

    return (
        <GestureDetector gesture={zoom.gesture}>
            <View collapsable={false} className="flex-1 overflow-hidden" onLayout={zoom.handleLayout}>
                <Animated.View pointerEvents="none" style={[FILL_STYLE, zoom.animatedStyle]}>
                    <Image
                        accessible
                        accessibilityLabel={image.altText || "Image"}
                        source={{ uri: image.source }}
                        contentFit="contain"
                        allowDownscaling={false}
                        style={FILL_STYLE}
                        onLoad={zoom.handleImageLoad}
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};
