import { DetailHeader } from "../../src/components/common/DetailHeader";
import { FormScreen } from "../../src/components/common/FormScreen";
import { FilterForm } from "../../src/components/settings/FilterForm";
import { FilterList } from "../../src/components/settings/FilterList";

const FiltersRoute = () => (
    <FormScreen header={<DetailHeader title="Keyword Filters" />}>
        <FilterForm />
        <FilterList />
    </FormScreen>
);

export default FiltersRoute;
