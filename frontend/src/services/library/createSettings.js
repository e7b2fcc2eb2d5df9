import { DEFAULT_SETTINGS } from "../../constants/settings";

export const createSettings = ({ library }) => {
    const getSetting = (name) => library.settings.get(name)?.value ?? DEFAULT_SETTINGS[name];

    /** Changes a setting in memory; the next `library.flush` stores it. */
    const putSetting = (name, value) => library.settings.put({ name, value });

    const setSetting = (name, value) => {
        putSetting(name, value);
        return library.flush();
    };

    return { getSetting, putSetting, setSetting };
};
