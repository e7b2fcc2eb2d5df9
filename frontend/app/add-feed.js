import { useLocalSearchParams } from "expo-router";
import { AddFeedForm } from "../src/components/feeds/AddFeedForm";

const AddFeedScreen = () => {
    const { url } = useLocalSearchParams();
    const initialUrl = typeof url === "string" ? url : "";

    // The key resets the form when a second link arrives while it is open.
    return <AddFeedForm key={initialUrl} initialUrl={initialUrl} />;
};

export default AddFeedScreen;
