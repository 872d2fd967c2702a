// The app's languages, Italian and Dutch. Japanese and Korean number their months.
const MONTHS = [
  "january januar jänner janvier enero gennaio janeiro januari январь января 一月",
  "february februar février febrero febbraio fevereiro februari февраль февраля 二月",
  "march märz mrz mars marzo março maart mrt марта 三月",
  "april avril abril aprile апрель апреля 四月",
  "may mai mayo maggio maio mei май мая 五月",
  "june juni juin junio giugno junho июнь июня 六月",
  "july juli juillet julio luglio julho июль июля 七月",
  "august août agosto augustus августа 八月",
  "september septembre septiembre settembre setembro сентябрь сентября 九月",
  "october oktober octobre octubre ottobre outubro октябрь октября 十月",
  "november novembre noviembre novembro ноябрь ноября 十一月",
  "december dezember décembre diciembre dicembre dezembro декабрь декабря 十二月",
].map((names) => ` ${names} `);

// Sunday first. "mar" is left to March.
const WEEKDAYS = [
  "sunday sun sonntag so dimanche dim domingo dom воскресенье вс 日曜日 (日) 星期日 星期天 周日 週日 일요일 (일)",
  "monday mon montag mo lundi lunes lun segunda-feira seg понедельник пн 月曜日 (月) 星期一 周一 週一 월요일 (월)",
  "tuesday tues tue dienstag di mardi martes terça-feira ter вторник вт 火曜日 (火) 星期二 周二 週二 화요일 (화)",
  "wednesday wed mittwoch mi mercredi mer miércoles mié quarta-feira qua среда ср 水曜日 (水) 星期三 周三 週三 수요일 (수)",
  "thursday thurs thur thu donnerstag do jeudi jeu jueves jue quinta-feira qui четверг чт 木曜日 (木) 星期四 周四 週四 목요일 (목)",
  "friday fri freitag fr vendredi ven viernes vie sexta-feira sex пятница пт 金曜日 (金) 星期五 周五 週五 금요일 (금)",
  "saturday sat samstag sa samedi sam sábado sáb суббота сб 土曜日 (土) 星期六 周六 週六 토요일 (토)",
];

const WEEKDAY_NUMBERS = new Map(
  WEEKDAYS.flatMap((names, weekday) => names.split(" ").map((name) => [name, weekday] as const)),
);

/** The month, from 1, that a word in lower case names. Any start of three letters or more will do. */
export function monthNamed(word: string): number | undefined {
  const start = word.length < 3 ? ` ${word} ` : ` ${word}`;
  const found = MONTHS.flatMap((names, index) => (names.includes(start) ? index + 1 : []));
  return found.length === 1 ? found[0] : undefined;
}

/** The weekday that a word names, with or without brackets. Sunday is 0. */
export function weekdayNamed(word: string): number | undefined {
  const name = word.normalize("NFKC").toLowerCase();
  return WEEKDAY_NUMBERS.get(name) ?? WEEKDAY_NUMBERS.get(name.replace(/^\((.*)\)$/, "$1"));
}
