import { useState } from "react";
import { useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useCategories, useFeeds } from "../../hooks/useLibrary";
import { FIELD_RULES } from "../../services/library/fieldRules";
import { ActionMenuSheet } from "../common/ActionMenuSheet";
import { ConfirmationDialog } from "../common/ConfirmationDialog";
import { DetailHeader } from "../common/DetailHeader";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { Section } from "../common/Section";
import { TextPromptSheet } from "../common/TextPromptSheet";
import { CategorySettingsRow } from "./CategorySettingsRow";

const NAME_RULES = { validate: FIELD_RULES.categoryName };

export const CategoriesScreen = () => {
    const { addCategory, renameCategory, deleteCategory } = useServices().categories;
    const categories = useCategories();
    const feeds = useFeeds();
    const runAction = useAction();
    const [selectedCategory, setSelectedCategory] = useState(null);
    const [visibleModal, setVisibleModal] = useState(null);
    const closeModal = () => setVisibleModal(null);

    const openMenu = (category) => {
        setSelectedCategory(category);
        setVisibleModal("menu");
    };

    const addButton = <IconButton icon="add" label="New category" onPress={() => setVisibleModal("add")} />;

    return (
        <Screen
            isScrollable={categories.length > 0}
            hasMiniPlayer
            header={<DetailHeader title="Categories" actions={addButton} />}
        >
            {categories.length === 0 ? (
                <EmptyState
                    icon="folder-outline"
                    title="No categories"
                    message="Categories group your feeds on the Feeds tab."
                    action={{ label: "Add a category", icon: "add", onPress: () => setVisibleModal("add") }}
                />
            ) : (
                <Section footer="Tap a category to rename or delete it. The Feeds tab follows this order.">
                    {categories.map((category, index) => (
                        <CategorySettingsRow
                            key={category.id}
                            category={category}
                            feedCount={feeds.filter((feed) => feed.categoryId === category.id).length}
                            index={index}
                            isLast={index === categories.length - 1}
                            onPress={() => openMenu(category)}
                        />
                    ))}
                </Section>
            )}
            <ActionMenuSheet
                isVisible={visibleModal === "menu"}
                title={selectedCategory?.name}
                actions={[
                    { label: "Rename", icon: "pencil-outline", onPress: () => setVisibleModal("rename") },
                    {
                        label: "Delete",
                        icon: "trash-outline",
                        isDestructive: true,
                        onPress: () => setVisibleModal("delete"),
                    },
                ]}
                onClose={closeModal}
            />
            <TextPromptSheet
                isVisible={visibleModal === "add"}
                title="New category"
                label="Name"
                submitLabel="Add"
                rules={NAME_RULES}
                onSubmit={addCategory}
                onClose={closeModal}
            />
            <TextPromptSheet
                isVisible={visibleModal === "rename"}
                title="Rename category"
                label="Name"
                initialValue={selectedCategory?.name}
                rules={NAME_RULES}
                onSubmit={(name) => renameCategory(selectedCategory.id, name)}
                onClose={closeModal}
            />
            <ConfirmationDialog
                isVisible={visibleModal === "delete"}
                icon="trash-outline"
                isDestructive
                title={`Delete ${selectedCategory?.name}?`}
                message="Its feeds are kept, under Uncategorized."
                confirmLabel="Delete"
                onConfirm={() => runAction(() => deleteCategory(selectedCategory.id))}
                onClose={closeModal}
            />
        </Screen>
    );
};
