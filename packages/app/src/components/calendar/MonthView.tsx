import dayjs from "dayjs";
import { createContext, type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";
import Calendar from "react-native-calendars/src/calendar";
import { formatMoment } from "../../i18n/format";
import { makeStyles } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Inline } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { dayOf } from "./days";

const MONDAY = 1;

interface MonthViewProps {
  /** The chosen day, whose month is shown. */
  selected: string;
  onSelect: (day: string) => void;
  marksOn: (day: string) => { hunts: number; documents: number };
}

/** The library draws days and header from components, and hands them only its own props. */
const MonthContext = createContext<MonthViewProps | null>(null);

function Day({ date }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation("hunts");
  const styles = useStyles();
  const month = useContext(MonthContext);
  if (!date || !month) return null;
  const day = date.dateString;
  const { hunts, documents } = month.marksOn(day);
  const chosen = day === month.selected;
  const label = [
    formatMoment(day, { weekday: "long", day: "numeric", month: "long" }),
    hunts > 0 && t("calendar.huntCount", { count: hunts }),
    documents > 0 && t("calendar.expiryCount", { count: documents }),
  ];
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => month.onSelect(day)}
      style={[styles.day, day === dayOf(Date.now()) && styles.today, chosen && styles.chosen]}
    >
      <Text
        variant={hunts || chosen ? "strong" : "body"}
        color={chosen ? "onAccent" : "text"}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </Text>
      <Inline gap="hair" style={styles.marks}>
        {hunts > 0 && <Icon name="ellipse" size={9} color={chosen ? "onAccent" : "green"} />}
        {documents > 0 && <Icon name="document" size={11} color={chosen ? "onAccent" : "amber"} />}
      </Inline>
    </Tappable>
  );
}

function MonthHeader(): ReactElement | null {
  const { t } = useTranslation("hunts");
  const styles = useStyles();
  const month = useContext(MonthContext);
  if (!month) return null;
  const first = dayjs(month.selected).startOf("month");
  const turn = (months: number): void => month.onSelect(dayOf(first.add(months, "month")));
  return (
    <View>
      <Inline>
        <IconButton icon="chevron-back" label={t("calendar.previous")} onPress={() => turn(-1)} />
        <Text variant="heading" center role="heading" aria-level={2} style={styles.title}>
          {formatMoment(month.selected, { month: "long", year: "numeric" })}
        </Text>
        <IconButton icon="chevron-forward" label={t("calendar.next")} onPress={() => turn(1)} />
      </Inline>
      <View aria-hidden style={styles.week}>
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="label"
            center
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {formatMoment(first.day(MONDAY + index).toDate(), { weekday: "short" })}
          </Text>
        ))}
      </View>
    </View>
  );
}

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

export function MonthView(props: MonthViewProps): ReactElement {
  const styles = useStyles();
  const first = dayOf(dayjs(props.selected).startOf("month"));
  return (
    <MonthContext value={props}>
      <Calendar
        key={first}
        current={first}
        firstDay={MONDAY}
        hideExtraDays
        dayComponent={Day}
        customHeader={MonthHeader}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </MonthContext>
  );
}

const useStyles = makeStyles((colors) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  title: { flex: 1, textTransform: "capitalize" },
  week: { flexDirection: "row", paddingVertical: space.xs },
  weekday: { flex: 1 },
  day: {
    width: "100%",
    minHeight: target.normal,
    alignItems: "center",
    justifyContent: "flex-end",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.card,
  },
  today: { borderColor: colors.green },
  chosen: { backgroundColor: colors.green },
  marks: { height: space.md, marginBottom: space.xs },
}));
