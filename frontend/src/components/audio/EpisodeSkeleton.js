import { View } from "react-native";
import { Skeleton, SkeletonGroup } from "../common/Skeleton";

const ROW_COUNT = 5;

export const EpisodeSkeleton = () => (
    <SkeletonGroup label="Loading episodes" className="gap-6 px-4 py-3">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} className="flex-row items-center gap-3">
                <Skeleton className="h-14 w-14" />
                <View className="flex-1 gap-2">
                    <Skeleton className="h-3 w-1/3" />
                    <Skeleton className="h-4 w-5/6" />
                    <Skeleton className="h-3 w-1/4" />
                </View>
                <View className="h-10 w-10 rounded-full bg-border" />
            </View>
        ))}
    </SkeletonGroup>
);
