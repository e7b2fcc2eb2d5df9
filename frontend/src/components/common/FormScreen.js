import { Screen } from "./Screen";

/** A scrolling Screen whose fields and `footer` stay above the keyboard. */
export const FormScreen = (screenProps) => <Screen isScrollable avoidsKeyboard {...screenProps} />;
