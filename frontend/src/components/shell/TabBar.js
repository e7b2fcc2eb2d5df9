import { Platform, View } from "react-native";
import { Divider } from "react-native-paper";
import { MiniPlayer } from "../audio/MiniPlayer";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

/** Each `icon` is the filled Ionicons name; inactive tabs use its outline variant. */
export const TABS = {
    index: { title: "Feeds", icon: "newspaper" },
    podcasts: { title: "Podcasts", icon: "headset" },
    saved: { title: "Saved", icon: "bookmark" },
    discover: { title: "Discover", icon: "compass" },
    settings: { title: "Settings", icon: "settings" },
};

// VoiceOver announces tabs and their position only inside the "tabbar" role, which Android lacks.
const TAB_LIST_ROLE = Platform.select({ ios: "tabbar", default: "tablist" });

const Tab = ({ title, icon, isSelected, onPress }) => {
    const color = isSelected ? "accentText" : "textMuted";

    return (
        <Touchable
            role="tab"
            label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={onPress}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 pb-1 pt-1.5"
        >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
                variant="caption"
                weight="medium"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
            >
                {title}
            </AppText>
        </Touchable>
    );
};

/** The mini player and the tabs, both in layout flow so that they never cover content. */
export const TabBar = ({ state, emitter, navigateToTab, insets }) => {
    const selectTab = (route, isSelected) => {
        // useScrollToTop listens for this event on the selected tab.
        const event = emitter.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
        if (!isSelected && !event.defaultPrevented) navigateToTab(route.key);
    };

    return (
        <View
            role="navigation"
            className="bg-card"
            style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
        >
            <MiniPlayer bottomInset={0} />
            <Divider />
            <View accessibilityRole={TAB_LIST_ROLE} className="w-full max-w-content flex-row self-center">
                {state.routes.map((route, index) => (
                    <Tab
                        key={route.key}
                        {...TABS[route.name]}
                        isSelected={index === state.index}
                        onPress={() => selectTab(route, index === state.index)}
                    />
                ))}
            </View>
        </View>
    );
};
