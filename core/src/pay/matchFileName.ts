interface NumberedEmployee {
  id: string;
  employeeNumber: string | null;
}

/** Returns the id of the employee whose number is exactly the name of `<number>.pdf`. No other name is guessed at. */
export function matchFileName(fileName: string, employees: readonly NumberedEmployee[]): string | null {
  const baseName = /^(.+)\.pdf$/i.exec(fileName.normalize("NFC"))?.[1];
  return employees.find(({ employeeNumber }) => employeeNumber === baseName)?.id ?? null;
}
