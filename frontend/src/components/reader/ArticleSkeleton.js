import { View } from "react-native";
import { Skeleton, SkeletonGroup } from "../common/Skeleton";
import { TextSkeleton } from "./TextSkeleton";

export const ArticleSkeleton = () => (
    <View className="absolute inset-0 overflow-hidden bg-reader-background">
        <SkeletonGroup label="Loading article" className="gap-8 px-6 pt-3">
            <View className="gap-3">
                <Skeleton className="h-4 w-32" />
                <Skeleton className="mt-1 h-7 w-full" />
                <Skeleton className="h-7 w-2/3" />
                <Skeleton className="mt-1 h-3.5 w-48" />
            </View>
            <TextSkeleton />
            <TextSkeleton />
            <TextSkeleton />
        </SkeletonGroup>
    </View>
);
