import { AddFeedForm } from "../src/components/feeds/AddFeedForm";
import { useTextParameter } from "../src/hooks/useTextParameter";

const AddFeedRoute = () => {
    const initialUrl = useTextParameter("url") ?? "";

    // The key resets the form when a second link arrives while it is open.
    return <AddFeedForm key={initialUrl} initialUrl={initialUrl} />;
};

export default AddFeedRoute;
