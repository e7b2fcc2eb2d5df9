import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { FONT_SIZE_RANGE } from "../../constants/settings";
import { useAdapters, useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useOpenLink } from "../../hooks/useOpenLink";
import { useSettingState } from "../../hooks/useSettings";
import { cleanLinkUrl } from "../../services/content/cleanUrl";
import { getArticleTitle } from "../../services/reader/renderArticle";
import { IconButton } from "../common/IconButton";
import { Stepper } from "../common/Stepper";
import { ReaderMenu } from "./ReaderMenu";

const FontSizeControls = ({ onDone }) => {
    const [fontSize, setFontSize] = useSettingState("fontSize");

    return (
        <>
            <Stepper
                label="font size"
                value={fontSize}
                {...FONT_SIZE_RANGE}
                isInverse
                className="mr-2"
                onChange={setFontSize}
            />
            <IconButton icon="checkmark" variant="primary" label="Done" onPress={onDone} />
        </>
    );
};

const ArticleControls = ({ session, onEditFontSize }) => {
    const { haptics, sharing } = useAdapters();
    const { itemStates } = useServices();
    const runAction = useAction();
    const openLink = useOpenLink();
    const item = useStore(session.store, (state) => state.item);
    const url = cleanLinkUrl(item.link);

    const toggleSaved = () => {
        haptics.triggerImpact();
        runAction(() => itemStates.setSaved(item.key, !item.saved));
    };
    const shareLink = () => runAction(() => sharing.shareLink({ url, title: getArticleTitle(item) }));

    return (
        <>
            <IconButton
                icon={item.saved ? "bookmark" : "bookmark-outline"}
                color={item.saved ? "inverseAccent" : "onInverse"}
                label={item.saved ? "Unsave" : "Save"}
                onPress={toggleSaved}
            />
            <IconButton
                icon="open-outline"
                color="onInverse"
                label="Open original"
                isDisabled={!url}
                onPress={() => openLink(url)}
            />
            <IconButton icon="share-outline" color="onInverse" label="Share" isDisabled={!url} onPress={shareLink} />
            <IconButton icon="text" color="onInverse" label="Font size" onPress={onEditFontSize} />
            <ReaderMenu session={session} />
        </>
    );
};

/** The floating pill. It holds the font size controls itself, so that no sheet covers the text that they change. */
export const ReaderToolbar = ({ session }) => {
    const [isEditingFontSize, setIsEditingFontSize] = useState(false);

    return (
        <View pointerEvents="box-none" className="absolute inset-x-0 bottom-3 items-center">
            <View
                role="toolbar"
                aria-label="Article actions"
                className="flex-row items-center gap-1.5 rounded-full bg-inverse px-2 py-1.5"
            >
                {isEditingFontSize ? (
                    <FontSizeControls onDone={() => setIsEditingFontSize(false)} />
                ) : (
                    <ArticleControls session={session} onEditFontSize={() => setIsEditingFontSize(true)} />
                )}
            </View>
        </View>
    );
};
