import { View } from "react-native";
import { Card } from "../common/Card";
import { Skeleton, SkeletonGroup } from "../common/Skeleton";

export const FeedPreviewSkeleton = () => (
    <Card>
        <SkeletonGroup label="Looking for a feed" className="gap-6 p-4">
            <View className="flex-row items-center gap-3">
                <Skeleton className="h-[52px] w-[52px]" />
                <View className="flex-1 gap-2.5">
                    <Skeleton className="h-5 w-1/2" />
                    <Skeleton className="h-3 w-2/3" />
                </View>
            </View>
            {["w-11/12", "w-3/4", "w-5/6"].map((widthClass) => (
                <View key={widthClass} className="gap-2.5">
                    <Skeleton className={`h-4 ${widthClass}`} />
                    <Skeleton className="h-3 w-16" />
                </View>
            ))}
        </SkeletonGroup>
    </Card>
);
