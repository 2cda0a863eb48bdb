/** What an instructor might write about an exercise: while it is being learnt, and once it sits. */
export const COMMENTS: Record<string, [learning: string, learnt: string]> = {
  A1: [
    'Eyes stay on the instruments. Scan from wingtip to wingtip and call what you see.',
    'Called two gliders and the tug before I did.',
  ],
  A2: [
    'Needed a prompt for the airbrakes. Touch each item as you say it.',
    'Checks done from memory, without rushing.',
  ],
  A3: [
    'Grips the stick hard. Two fingers and a thumb are enough.',
    'Small, smooth inputs, and can say what each control does.',
  ],
  A4: [
    'Chases the ASI. Set the attitude, wait, then trim.',
    'Held 50 kt within 3 kt and retrimmed without being asked.',
  ],
  A5: [
    'Flies with the left wing low. Check both tips against the horizon.',
    'Tracked straight to the reservoir and allowed for drift.',
  ],
  A6: [
    'Rudder comes late, so the string swings out on every entry.',
    'Stick and rudder together now. String stayed in the middle.',
  ],
  A7: [
    'Nose drops in right turns. A little more back pressure.',
    'Steady bank and speed both ways. Lookout before turns much better.',
  ],
  A8: [
    'Did not notice how quiet it had gone. Talk through the symptoms next time.',
    'Felt the buffet early and lowered the nose.',
  ],
  B1: [
    'Let a wing drop on the ground run. Hand on the release.',
    'Wings level and a gentle lift-off.',
  ],
  B2: [
    'Rotates too quickly. Count five seconds into the full climb.',
    'Smooth rotation on the wire, and laid off for the crosswind.',
  ],
  B3: [
    'Turned before the speed was back. Nose down, wait, then decide.',
    'Break at 500 ft: recovered, checked the speed, flew a tidy short circuit.',
  ],
  B4: [
    'Lower the nose sooner after the break, and leave the brakes shut until you have 55 kt.',
    'Prompt recovery and landed ahead with room to spare.',
  ],
  B5: [
    'Crowds the field downwind. Watch the angle, not the altimeter.',
    'Moved the circuit in for the sink without a word from me.',
  ],
  B6: [
    'Opens the brakes before seeing the overshoot. Speed crept up to 65.',
    'Reference point steady, with half brake all the way down.',
  ],
  B7: [
    'Rounds out late and looks too close. Circuit and speed control are good.',
    'Looked well ahead and held off fully. Three good landings.',
  ],
  B8: [
    'Touched down with drift on. Straighten with rudder a moment later.',
    'Coped well with 10 kt across the strip.',
  ],
  B9: [
    'Pushes too far in the recovery and loses 200 ft.',
    'Recoveries are prompt, with little height lost.',
  ],
  B11: [
    'Forgot to centre the rudder once the rotation stopped.',
    'Correct drill both ways, and calm about it.',
  ],
  B13: [
    'Kept going for the launch point when too low. Any safe part of the field will do.',
    'Turned in early and landed up the field. Right call.',
  ],
  B15: [
    'Unsure who gives way when converging. Read up before next time.',
    'Clear downwind call, and gave way to the Ka 8 in good time.',
  ],
  C1: [
    'Safe, if a little high on the final turn.',
    'Textbook circuit from where I stood. Well done.',
  ],
  C2: [
    'Floated 60 m past the mark. Five knots too fast.',
    'Stopped within a wingspan of the cone, twice.',
  ],
  C4: [
    'Nose rises on entry. Recover higher up.',
    'Held the line in the slip and came out cleanly by 200 ft.',
  ],
  C6: ['Turns too soon on the first surge and falls out.', 'Climbed from 1,200 ft to cloud base.'],
  C7: [
    'Cut inside the other glider. Stay opposite, where they can see you.',
    'Joined correctly and kept station.',
  ],
  D1: [
    'Missed the parachute zone in the NOTAMs.',
    'Briefed me on the weather and airspace with nothing left out.',
  ],
  D3: [
    'Head down in the map for too long. Pick bigger features.',
    'Knew where we were all the way round.',
  ],
  D5: [
    'Chose a field with a downslope. Look from more than one side.',
    'Good field picked by 1,500 ft, with a second in hand.',
  ],
  D8: [
    'Pushed on too low at the second turn point.',
    'Round the task with sensible margins. Ready to book the skill test.',
  ],
};

export const PROGRAMMES = [
  'Winch circuits from 09:30. Aerotows for upper-air work after lunch.',
  'Launch failures for everyone near solo. Early solos only while the wind stays under 12 kt.',
  'Trial lessons first, then circuits. Single-seaters may soar locally from noon.',
  'Stalling and spinning from 3,500 ft tows. Circuits in between.',
];

export const DEBRIEFS = [
  'A good day with quick turn-rounds. Keep cars behind the launch point.',
  'Changed ends at 14:00. The weak link on the north cable was replaced.',
  'Several low final turns in the sink over the wood. Brief it next time.',
  'A shower stopped us for 40 minutes. All gliders dried and put away.',
];
