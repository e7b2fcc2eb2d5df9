import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { SwipeRow } from "react-native-swipe-list-view";
import { useAdapters } from "../../hooks/AppContext";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

// Above the scroll views' own touch slop, so that a vertical scroll starts first and cancels the touch.
const SWIPE_START_DISTANCE = 16;
const ACTIVATION_DISTANCE = 88;
const MAX_SWIPE_DISTANCE = 132;

const ActionHint = ({ action, isActivated, className }) => {
    const color = isActivated ? "onAccent" : "textSecondary";

    return (
        <View className={`flex-1 justify-center ${isActivated ? "bg-accent" : "bg-panel"} ${className}`}>
            <View className="items-center" style={{ width: ACTIVATION_DISTANCE }}>
                <Icon name={action.icon} color={color} />
                <AppText variant="caption" weight="semibold" color={color} allowFontScaling={false}>
                    {action.shortLabel}
                </AppText>
            </View>
        </View>
    );
};

// SwipeRow injects `leftActionActivated` and `rightActionActivated` into both of its children.
const BackLayer = ({ isSwiping, leftAction, rightAction, leftActionActivated, rightActionActivated }) =>
    isSwiping && (
        <View aria-hidden className="flex-1 flex-row">
            <ActionHint action={leftAction} isActivated={leftActionActivated} className="items-start" />
            <ActionHint action={rightAction} isActivated={rightActionActivated} className="items-end" />
        </View>
    );

const FrontLayer = ({ isSwiping, children }) => (
    <View pointerEvents={isSwiping ? "none" : "auto"} className="bg-background">
        {children}
    </View>
);

/**
 * Runs `leftAction` or `rightAction` (`{ shortLabel, icon, onSwipe }`) when a swipe that reveals it is released beyond
 * ACTIVATION_DISTANCE. The row never stays open. `recyclingKey` identifies the content in a recycled cell.
 */
export const SwipeableRow = ({ recyclingKey, leftAction, rightAction, setScrollEnabled, children }) => {
    const { haptics } = useAdapters();
    const rowRef = useRef(null);
    const [swipedKey, setSwipedKey] = useState(null);
    const isSwiping = swipedKey === recyclingKey;

    // A cell that is recycled or unmounted during a swipe must not keep its offset or the list's scroll lock.
    useEffect(() => {
        if (swipedKey === null) return undefined;
        if (!isSwiping) rowRef.current.closeRowWithoutAnimation();
        return () => setScrollEnabled(true);
    }, [swipedKey, isSwiping, setScrollEnabled]);

    const startSwipe = () => {
        setSwipedKey(recyclingKey);
        setScrollEnabled(false);
    };

    // Unlike onLeftAction and onRightAction, this does not wait for the closing animation, and a touch that the
    // system cancels, as the back gesture does, never reaches it.
    const releaseSwipe = (_swipeKey, { translateX }) => {
        if (!isSwiping || Math.abs(translateX) <= ACTIVATION_DISTANCE) return;
        (translateX > 0 ? leftAction : rightAction).onSwipe();
    };

    const signalActivation = ({ isActivated }) => isActivated && haptics.triggerImpact();

    return (
        <SwipeRow
            ref={rowRef}
            closeOnRowPress={false}
            disableHiddenLayoutCalculation
            directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
            leftActivationValue={ACTIVATION_DISTANCE}
            rightActivationValue={-ACTIVATION_DISTANCE}
            stopLeftSwipe={MAX_SWIPE_DISTANCE}
            stopRightSwipe={-MAX_SWIPE_DISTANCE}
            tension={120}
            friction={16}
            restSpeedThreshold={20}
            restDisplacementThreshold={1}
            swipeGestureBegan={startSwipe}
            swipeGestureEnded={releaseSwipe}
            onLeftActionStatusChange={signalActivation}
            onRightActionStatusChange={signalActivation}
            onRowClose={() => setScrollEnabled(true)}
            onRowDidClose={() => setSwipedKey(null)}
        >
            <BackLayer isSwiping={isSwiping} leftAction={leftAction} rightAction={rightAction} />
            <FrontLayer isSwiping={isSwiping}>{children}</FrontLayer>
        </SwipeRow>
    );
};
