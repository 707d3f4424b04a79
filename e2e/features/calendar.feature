Feature: Calendar

  Scenario: Deadline on calendar (acceptance check 6)
    Given a vote opens with a deadline
    When an owner opens the Calendar on that date
    Then a vote-deadline item is shown
    And tapping it opens the vote

  Scenario: An all-day event keeps its date on a phone in Los Angeles
    Given a building in Seoul has an all-day event on 1 March
    When a member in Los Angeles opens March
    Then only 1 March has an item

  Scenario: A personal event added offline reaches the server
    Given a member's phone is offline
    When they add a personal event
    Then the calendar shows it
    And the server has it after reconnecting

  Scenario: Swiping changes the month
    Given a member is viewing March
    When they swipe the grid to the left
    Then April is shown
