import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { isEpisode } from "../../services/library/records";

/**
 * Returns a `{ type, key, item }` row for each of `items`. With `dayField`, the name of the time field by which `items`
 * are sorted, a `{ type: "heading", key, time }` row precedes each local day.
 */
export const buildListRows = (items, dayField) => {
    const rows = [];
    let dayStart = Infinity;
    let dayEnd = -Infinity;
    for (const item of items) {
        if (dayField && (item[dayField] < dayStart || item[dayField] > dayEnd)) {
            dayStart = startOfDay(item[dayField]).getTime();
            dayEnd = endOfDay(item[dayField]).getTime();
            rows.push({ type: "heading", key: `day-${dayStart}`, time: dayStart });
        }
        rows.push({ type: isEpisode(item) ? "episode" : "article", key: item.key, item });
    }
    return rows;
};
