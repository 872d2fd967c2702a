export { RepairGate as RescueGate } from "./RepairGate";
