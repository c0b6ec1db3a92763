// The demo contractor's sites and crews. All names are fictional.
import { testLogins } from "../testLogins";

export const demoTimeZone = "America/Chicago";

export const demoSites = {
  tower: {
    jobNumber: "0101",
    name: "Adams Street Tower",
    customer: "Meridian Property Group",
    address: "140 W Adams St, Chicago, IL 60603",
    lat: 41.8796,
    lng: -87.6318,
    budgetAmount: "18500",
    actualCost: "14212.40",
    billedAmount: "19800",
    accessNotes:
      "Loading dock on Quincy St, keypad 4417#. Alarm panel is left of the freight elevator: 9021, then Off."
  },
  plaza: {
    jobNumber: "0102",
    name: "Riverbend Plaza",
    customer: "Meridian Property Group",
    address: "325 N Canal St, Chicago, IL 60606",
    lat: 41.8877,
    lng: -87.6396,
    budgetAmount: "9200",
    actualCost: "9645.75",
    billedAmount: "10400",
    accessNotes: "Collect the key ring from the front desk and sign the key log."
  },
  clinic: {
    jobNumber: "0205",
    name: "Pilsen Family Clinic",
    customer: "Prairie Health Partners",
    address: "1850 S Blue Island Ave, Chicago, IL 60608",
    lat: 41.8566,
    lng: -87.6624,
    budgetAmount: "6400",
    actualCost: "4380",
    billedAmount: "6900",
    accessNotes: "Staff door in the alley, lockbox 2580. Re-arm the alarm within 60 seconds of leaving."
  },
  warehouse: {
    jobNumber: "0310",
    name: "Cicero Distribution Center",
    customer: "Great Lakes Freight",
    address: "3400 S Laramie Ave, Cicero, IL 60804",
    lat: 41.8305,
    lng: -87.7535,
    geofenceMeters: 300,
    budgetAmount: "27000",
    actualCost: "21140.10",
    billedAmount: "29150",
    accessNotes: "Gate 2 guardhouse, door code 7730. The patrol radio is on channel 4."
  },
  school: {
    jobNumber: "0412",
    name: "Logan Square Academy",
    customer: "Logan Square Academy",
    address: "2620 N Kedzie Blvd, Chicago, IL 60647",
    lat: 41.9289,
    lng: -87.7079,
    geofenceMeters: 200,
    budgetAmount: "7800",
    actualCost: "1260",
    billedAmount: "0",
    accessNotes: "North entrance by the gym. Your badge works from 4 PM to midnight."
  }
};
export type DemoSiteKey = keyof typeof demoSites;

export interface CrewAssignment {
  name: string;
  email?: string;
  /** The first site is where the weekly shifts are. */
  sites: [DemoSiteKey, ...DemoSiteKey[]];
  /** 0 is Sunday. */
  weekdays: number[];
  startTime: string;
  durationHours: number;
}

const weeknights = [1, 2, 3, 4, 5];

export const demoCrew: CrewAssignment[] = [
  {
    ...testLogins.employee,
    sites: ["tower", "plaza", "clinic"],
    weekdays: weeknights,
    startTime: "17:00",
    durationHours: 8
  },
  {
    ...testLogins.guard,
    sites: ["warehouse", "tower"],
    weekdays: [0, 1, 2, 3],
    startTime: "18:00",
    durationHours: 12
  },
  { name: "Agnieszka Wójcik", sites: ["tower"], weekdays: weeknights, startTime: "18:00", durationHours: 6 },
  {
    name: "José Luis Hernández",
    sites: ["tower", "plaza"],
    weekdays: [2, 3, 4, 5, 6],
    startTime: "22:00",
    durationHours: 8
  },
  { name: "Keisha Turner", sites: ["tower"], weekdays: weeknights, startTime: "07:00", durationHours: 8 },
  { name: "Thanh Nguyen", sites: ["plaza"], weekdays: weeknights, startTime: "18:00", durationHours: 5 },
  {
    name: "Rosa Delgado",
    sites: ["clinic", "school"],
    weekdays: [1, 2, 3, 4, 5, 6],
    startTime: "19:00",
    durationHours: 4
  },
  { name: "Samuel Okafor", sites: ["warehouse"], weekdays: [4, 5, 6], startTime: "18:00", durationHours: 12 },
  {
    name: "Brianna Fitzgerald",
    sites: ["warehouse"],
    weekdays: [0, 3, 6],
    startTime: "06:00",
    durationHours: 12
  },
  {
    name: "Yusuf Abdi",
    sites: ["school", "plaza"],
    weekdays: weeknights,
    startTime: "16:30",
    durationHours: 5
  }
];
