import { StatusBar } from "expo-status-bar";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { useImageZoom } from "../../hooks/useImageZoom";
import { useTheme } from "../../hooks/useTheme";
import { IconButton } from "../common/IconButton";
import { ThemeScope } from "../common/ThemeScope";
import { ZoomableImage } from "./ZoomableImage";

const ViewerContent = ({ image, onClose }) => {
    const insets = useSafeAreaInsets();
    const zoom = useImageZoom();

    return (
        <ThemeScope className="flex-1" onAccessibilityEscape={onClose}>
            <StatusBar style="light" />
            <ZoomableImage image={image} zoom={zoom} />
            <View
                className="absolute flex-row rounded-full bg-inverse px-1"
                style={{ top: insets.top + SPACING.sm, right: insets.right + SPACING.md }}
            >
                <IconButton icon="remove" color="onInverse" label="Zoom out" onPress={zoom.zoomOut} />
                <IconButton icon="add" color="onInverse" label="Zoom in" onPress={zoom.zoomIn} />
                <IconButton icon="close" color="onInverse" label="Close image" onPress={onClose} />
            </View>
        </ThemeScope>
    );
};

/** Shows `image`, which is `{ source, altText }` or null, on the whole screen. */
export const ImageViewer = ({ image, onClose }) => {
    const { colors } = useTheme();
    if (!image) return null;

    return (
        <Modal
            aria-label="Image"
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            transparent
            onRequestClose={onClose}
        >
            {/* On Android a modal is a separate window, which needs its own gesture root. */}
            <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.black }}>
                <ViewerContent image={image} onClose={onClose} />
            </GestureHandlerRootView>
        </Modal>
    );
};
