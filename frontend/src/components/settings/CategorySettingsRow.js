import { useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { formatQuantity } from "../../utils/formatNumber";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";

export const CategorySettingsRow = ({ category, feedCount, index, isLast, onPress }) => {
    const { categories } = useServices();
    const runAction = useAction();
    const moveTo = (targetIndex) => runAction(() => categories.moveCategory(category.id, targetIndex));

    return (
        <Row
            title={category.name}
            subtitle={formatQuantity(feedCount, "feed")}
            onPress={onPress}
            trailing={
                <>
                    <IconButton
                        icon="arrow-up"
                        iconSize={20}
                        color="textSecondary"
                        label={`Move ${category.name} up`}
                        isDisabled={index === 0}
                        onPress={() => moveTo(index - 1)}
                    />
                    <IconButton
                        icon="arrow-down"
                        iconSize={20}
                        color="textSecondary"
                        label={`Move ${category.name} down`}
                        isDisabled={isLast}
                        onPress={() => moveTo(index + 1)}
                    />
                </>
            }
        />
    );
};
