import { accountRoutes } from "@crewpost/core/accounts/routes";
import type { AppServices } from "@crewpost/mobile/src/shared/services";
import { showErrorToast } from "@crewpost/mobile/src/shared/ui/toasts";
import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { testLogins, testPassword } from "../testLogins";
import { locationModes, useLocationMode } from "./createFakeLocationSource";

const styles = StyleSheet.create({
  container: { position: "absolute", right: 0, top: "22%", flexDirection: "row", alignItems: "flex-start" },
  handle: {
    width: 16,
    paddingVertical: 10,
    backgroundColor: "indigo",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8
  },
  handleText: { color: "white", fontSize: 10, fontWeight: "700", textAlign: "center" },
  panel: { padding: 12, backgroundColor: "indigo", borderBottomLeftRadius: 12 },
  heading: { color: "plum", fontSize: 12, fontWeight: "700", paddingVertical: 4 },
  option: { color: "white", fontSize: 14, paddingVertical: 8 }
});

interface DevControlProps {
  services: AppServices;
}

/** A tab at the screen's edge that signs in as a test login and sets the simulated location. */
export default function DevControl({
  services: { apiClient, session, queryClient }
}: DevControlProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const locationMode = useLocationMode();

  function renderOption(label: string, applyOption: () => Promise<unknown>): ReactNode {
    return (
      <Pressable
        key={label}
        role="button"
        onPress={() => applyOption().then(() => setIsOpen(false), showErrorToast)}
      >
        <Text style={styles.option}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label="Development controls"
        hitSlop={12}
        style={styles.handle}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.handleText}>{"D\nE\nV"}</Text>
      </Pressable>
      {isOpen && (
        <View style={styles.panel}>
          <Text style={styles.heading}>Sign in as</Text>
          {Object.entries(testLogins).map(([role, { name, email }]) =>
            renderOption(`${name} (${role})`, async () =>
              session.startSession(
                await apiClient.request(accountRoutes.signInWithPassword, {
                  body: { email, password: testPassword }
                })
              )
            )
          )}
          <Text style={styles.heading}>Location</Text>
          {locationModes.map((mode) =>
            renderOption(`${mode === locationMode ? "●" : "○"} ${mode}`, () => {
              useLocationMode.setState(mode);
              return queryClient.resetQueries({ queryKey: ["location"] });
            })
          )}
        </View>
      )}
    </View>
  );
}
