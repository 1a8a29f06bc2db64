import type { Action, OutletIcon, ScheduleInput, StripProtocol } from "@qabas/contract";

export const DEMO_LOGIN = { email: "demo@qabas.test", password: "qabas-demo" };
export const DEMO_DISPLAY_NAME = "حساب تجريبي";

export const DEMO_MODE_NAMES = {
  sleep: "النوم",
  openShop: "فتح المحل",
  closeShop: "إغلاق المحل",
  leaveOffice: "نهاية الدوام",
};
export type DemoMode = keyof typeof DEMO_MODE_NAMES;

export interface DemoOutlet {
  name: string;
  icon: OutletIcon;
  watts: number;
  isOff?: true;
  favourite?: true;
  protected?: true;
  /** The state that each mode gives this outlet. */
  modes?: Partial<Record<DemoMode, Action>>;
}

export interface DemoStrip {
  name: string;
  protocol: StripProtocol;
  supportsMetering?: false;
  outlets: DemoOutlet[];
  schedules?: Omit<ScheduleInput, "enabled">[];
}

const EVERY_DAY: ScheduleInput["days"] = [0, 1, 2, 3, 4, 5, 6];
const WORKDAYS: ScheduleInput["days"] = [0, 1, 2, 3, 4];

const OFF_AT_NIGHT = { sleep: "off" } as const;
const OFF_AFTER_WORK = { leaveOffice: "off" } as const;
const ON_WHILE_OPEN = { openShop: "on", closeShop: "off" } as const;

const HOME_STRIPS: DemoStrip[] = [
  {
    name: "غرفة الجلوس",
    protocol: "qabas",
    outlets: [
      { name: "الراوتر", icon: "router", watts: 12.4, protected: true },
      { name: "التلفاز", icon: "tv", watts: 96.5, favourite: true, modes: OFF_AT_NIGHT },
      { name: "جهاز الألعاب", icon: "other", watts: 165, modes: OFF_AT_NIGHT },
      { name: "مصباح الزاوية", icon: "lamp", watts: 9.2, favourite: true, modes: OFF_AT_NIGHT },
    ],
    schedules: [
      { outletIndexes: [3], action: "on", time: "18:00", days: EVERY_DAY },
      { outletIndexes: [1, 2, 3], action: "off", time: "23:30", days: EVERY_DAY },
    ],
  },
  {
    name: "المطبخ",
    protocol: "tasmota",
    outlets: [
      { name: "الثلاجة", icon: "fridge", watts: 142, protected: true },
      { name: "آلة القهوة", icon: "other", watts: 640, isOff: true, favourite: true, modes: OFF_AT_NIGHT },
      { name: "برّادة الماء", icon: "other", watts: 85 },
      { name: "الإضاءة الليلية", icon: "lamp", watts: 5, isOff: true, modes: { sleep: "on" } },
    ],
    schedules: [
      { outletIndexes: [1], action: "on", time: "06:15", days: WORKDAYS },
      { outletIndexes: [1], action: "off", time: "07:00", days: WORKDAYS },
    ],
  },
];

const OFFICE_STRIPS: DemoStrip[] = [
  {
    name: "مكاتب الموظفين",
    protocol: "qabas",
    outlets: [
      { name: "موزّع الشبكة", icon: "router", watts: 18.6, protected: true },
      { name: "خادم الملفات", icon: "computer", watts: 46.3, protected: true },
      { name: "حاسوب المحاسبة", icon: "computer", watts: 118, modes: OFF_AFTER_WORK },
      { name: "حاسوب التصميم", icon: "computer", watts: 214.5, modes: OFF_AFTER_WORK },
      { name: "الطابعة", icon: "other", watts: 32, isOff: true, favourite: true, modes: OFF_AFTER_WORK },
      { name: "مصباح المكتب", icon: "lamp", watts: 11, modes: OFF_AFTER_WORK },
    ],
    schedules: [{ outletIndexes: [2, 3, 4], action: "on", time: "07:45", days: WORKDAYS }],
  },
  {
    name: "غرفة الاجتماعات",
    protocol: "qabas",
    supportsMetering: false,
    outlets: [
      { name: "شاشة العرض", icon: "tv", watts: 140, isOff: true, modes: OFF_AFTER_WORK },
      { name: "مكبّر الصوت", icon: "other", watts: 24, isOff: true, modes: OFF_AFTER_WORK },
      { name: "شاحن الحاسوب", icon: "computer", watts: 65, isOff: true, modes: OFF_AFTER_WORK },
    ],
  },
];

const SHOP_STRIPS: DemoStrip[] = [
  {
    name: "الواجهة",
    protocol: "shelly",
    outlets: [
      { name: "اللافتة", icon: "lamp", watts: 120.8, favourite: true, modes: ON_WHILE_OPEN },
      { name: "إضاءة الرفوف", icon: "lamp", watts: 74.2, modes: ON_WHILE_OPEN },
      { name: "شاشة العروض", icon: "tv", watts: 68, isOff: true, modes: ON_WHILE_OPEN },
      { name: "نقطة البيع", icon: "computer", watts: 38.5, favourite: true, modes: ON_WHILE_OPEN },
    ],
    schedules: [
      { outletIndexes: [0], action: "on", time: "17:30", days: EVERY_DAY },
      { outletIndexes: [0], action: "off", time: "01:00", days: EVERY_DAY },
    ],
  },
  {
    name: "ركن التبريد",
    protocol: "shelly",
    outlets: [
      { name: "ثلاجة الألبان", icon: "fridge", watts: 310.6, protected: true },
      { name: "ثلاجة العصائر", icon: "fridge", watts: 268.1, protected: true },
      { name: "المجمّدة", icon: "fridge", watts: 224.9, protected: true },
      { name: "إضاءة الثلاجات", icon: "lamp", watts: 28, modes: ON_WHILE_OPEN },
    ],
  },
];

export const DEMO_TIME_ZONE = "Asia/Riyadh";

export const DEMO_LOCATIONS = [
  { name: "المنزل", strips: HOME_STRIPS },
  { name: "المكتب", strips: OFFICE_STRIPS },
  { name: "المحل", strips: SHOP_STRIPS },
];
