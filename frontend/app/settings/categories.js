export { CategoriesScreen as default } from "../../src/components/settings/CategoriesScreen";
