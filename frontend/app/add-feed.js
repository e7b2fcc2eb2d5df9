import { useRoute } from "expo-router";
import { AddFeedForm } from "../src/components/feeds/AddFeedForm";

const AddFeedScreen = () => {
    // useLocalSearchParams decodes values a second time, which corrupts an address that contains "%2F" or "%26".
    const url = useRoute().params?.url;
    const initialUrl = typeof url === "string" ? url : "";

    // The key resets the form when a second link arrives while it is open.
    return <AddFeedForm key={initialUrl} initialUrl={initialUrl} />;
};

export default AddFeedScreen;
