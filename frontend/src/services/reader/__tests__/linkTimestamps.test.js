import { parseHtml } from "../../content/html/parseHtml";
import { findElements } from "../../content/html/tree";
import { linkTimestamps } from "../linkTimestamps";
import { parseMessage } from "../page/messages";

const getSeekSeconds = (html, durationSec) =>
    findElements(parseHtml(linkTimestamps(html, durationSec)), (element) => element.attributes["data-message"]).map(
        (link) => parseMessage(link.attributes["data-message"]).seconds,
    );

test.each([
    ["<p>0:00 Welcome</p>", [0]],
    ["<li>(12:34) Bridges, [1:02:03] tunnels</li>", [754, 3723]],
    ["<p>05:00-07:30: Questions</p>", [300, 450]],
    ["<p>105:10 Credits</p>", [6310]],
])("%s seeks to %j", (html, expectedSeconds) => {
    expect(getSeekSeconds(html)).toEqual(expectedSeconds);
});

test.each([
    "<p>Live at 10:30 am and 7:15p.m.</p>",
    "<p>12:75 or 16:9 or 1:02:03:04</p>",
    '<a href="https://show.example/">Listen from <b>12:34</b></a>',
    '<img src="https://show.example/a.png" alt="At 12:34">',
])("%s is unchanged", (html) => {
    expect(linkTimestamps(html)).toBe(html);
});

test("a time beyond the episode's duration is not linked", () => {
    expect(getSeekSeconds("<p>09:00 and 19:30</p>", 600)).toEqual([540]);
});
