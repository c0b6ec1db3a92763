export const testPassword = "night-crew-demo";

export const testLogins = {
  employee: { name: "María Peña", email: "employee@crewpost.test" },
  guard: { name: "Darnell Brooks", email: "guard@crewpost.test" },
  supervisor: { name: "Teresa Kowalski", email: "supervisor@crewpost.test" },
  customer: { name: "Priya Raman", email: "customer@crewpost.test" },
  admin: { name: "Owen Gallagher", email: "admin@crewpost.test" }
};
