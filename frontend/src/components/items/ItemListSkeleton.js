import { View } from "react-native";
import { useSetting } from "../../hooks/useSettings";
import { Skeleton, SkeletonGroup } from "../common/Skeleton";

const TITLE_WIDTHS = ["w-11/12", "w-3/4", "w-full", "w-2/3", "w-5/6", "w-3/4", "w-11/12"];

const RowSkeleton = ({ titleWidth }) => (
    <View className="gap-2.5 py-4">
        <Skeleton className="h-3 w-28" />
        <View className="flex-row gap-3">
            <View className="flex-1 gap-2.5">
                <Skeleton className={`h-4 ${titleWidth}`} />
                <Skeleton className="mt-1 h-3 w-full" />
                <Skeleton className="h-3 w-4/5" />
            </View>
            <Skeleton className="h-[76px] w-[76px]" />
        </View>
    </View>
);

const CompactRowSkeleton = ({ titleWidth }) => <Skeleton className={`my-4 h-4 ${titleWidth}`} />;

export const ItemListSkeleton = ({ label = "Loading items" }) => {
    const Placeholder = useSetting("compact") ? CompactRowSkeleton : RowSkeleton;

    return (
        <View className="flex-1 overflow-hidden">
            <SkeletonGroup label={label} className="pl-8 pr-4">
                {TITLE_WIDTHS.map((titleWidth, index) => (
                    <Placeholder key={index} titleWidth={titleWidth} />
                ))}
            </SkeletonGroup>
        </View>
    );
};
