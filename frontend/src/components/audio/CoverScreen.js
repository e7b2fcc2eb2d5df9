import { useState } from "react";
import { Animated } from "react-native";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { DetailHeader } from "../common/DetailHeader";
import { Screen } from "../common/Screen";
import { ArtworkBackdrop } from "./ArtworkBackdrop";

const BACKDROP_HEIGHT = 340;
const BACKDROP_SCROLL_OFFSET = 48;
const TITLE_SCROLL_OFFSET = 210;

/**
 * A Screen whose content starts with large artwork. Scrolling fades the backdrop out from under the text, and moves
 * `title` into the header. `children` is a function that receives the scroll view's `onScroll` handler.
 */
export const CoverScreen = ({ title, artworkUrl, actions, children }) => {
    const [hasBackdrop, setHasBackdrop] = useState(true);
    const [hasTitle, setHasTitle] = useState(false);
    const opacity = useAnimatedNumber(hasBackdrop ? 1 : 0);

    const handleScroll = ({ nativeEvent: { contentOffset } }) => {
        setHasBackdrop(contentOffset.y < BACKDROP_SCROLL_OFFSET);
        setHasTitle(contentOffset.y > TITLE_SCROLL_OFFSET);
    };

    const backdrop = (
        <Animated.View style={{ opacity }}>
            <ArtworkBackdrop url={artworkUrl} height={BACKDROP_HEIGHT} />
        </Animated.View>
    );

    return (
        <Screen hasMiniPlayer header={<DetailHeader title={hasTitle && title} actions={actions} />} backdrop={backdrop}>
            {children(handleScroll)}
        </Screen>
    );
};
