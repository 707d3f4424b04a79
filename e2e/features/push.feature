Feature: Push notifications

  Scenario: Urgent push
    Given a tenant has push allowed
    When the manager publishes an urgent notice
    Then a push arrives within 30 s
    And tapping it opens the notice detail

  Scenario: A push for another building, tapped while the app is closed
    Given a tenant of two buildings has the first one open
    And a push has arrived from the second building
    When they tap it while the app is closed
    Then the app starts on that building's notice

  Scenario: Two people share a phone
    Given one member signs out and a member of another building signs in
    When both buildings publish an urgent notice
    Then only the second member's push arrives
