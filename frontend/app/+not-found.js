import { NotFoundScreen } from "../src/components/common/NotFoundScreen";

const NotFoundRoute = () => (
    <NotFoundScreen
        icon="link-outline"
        title="This link leads nowhere"
        message="It may be incomplete, or meant for a newer version of Dogear."
    />
);

export default NotFoundRoute;
