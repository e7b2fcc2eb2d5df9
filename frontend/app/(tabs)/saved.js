export { SavedScreen as default } from "../../src/components/items/SavedScreen";
