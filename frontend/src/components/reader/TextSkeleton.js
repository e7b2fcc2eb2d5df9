import { View } from "react-native";
import { Skeleton } from "../common/Skeleton";

const LINE_WIDTHS = ["100%", "94%", "98%", "62%"];

/** One placeholder paragraph, for use inside a SkeletonGroup. */
export const TextSkeleton = () => (
    <View className="gap-3.5">
        {LINE_WIDTHS.map((width) => (
            <Skeleton key={width} className="h-3.5" style={{ width }} />
        ))}
    </View>
);
